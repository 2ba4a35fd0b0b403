export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_TRIP_NAME_LENGTH = 60;
export const MAX_EMERGENCY_NOTE_LENGTH = 1000;
export const MAX_MEMBER_COUNT = 50;
export const MAX_ACTIVE_SHARE_LINK_COUNT = 20;
export const MAX_BATCH_SIZE = 100;

export const MAX_GPX_BYTES = 30 * 1024 * 1024;
export const MAX_ROUTE_POINT_COUNT = 50_000;
export const MAX_ROUTE_SEGMENT_COUNT = 5000;
export const MAX_ROUTE_WAYPOINT_COUNT = 500;
export const MAX_ROUTE_LABEL_LENGTH = 80;
/** With the limits above, this keeps a route under Firestore's 1 MiB document size. */
export const MAX_POLYLINE_LENGTH = 800_000;

export const THRESHOLDS = {
  noMovementMin: { min: 5, max: 120, defaultValue: 20 },
  deviationM: { min: 50, max: 1000, defaultValue: 150 },
  lostContactMin: { min: 5, max: 120, defaultValue: 15 },
};
