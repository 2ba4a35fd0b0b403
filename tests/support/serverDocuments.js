// Valid server documents, and the defaults of every other test factory.
import { READINESS_KEYS } from '../../functions/contract/schemas.js';

export const TRIP_SETTINGS = {
  name: 'Lake loop',
  plannedStart: 1000,
  noMovementMin: 20,
  deviationM: 150,
  lostContactMin: 15,
  emergencyNote: 'Mountain rescue 1414',
};

export const ROUTE_DOCUMENT = {
  name: 'Shore path',
  polyline: 'BFoz5xJ67i1B1B7PzIhaxL7Y',
  segmentStartIndexes: [0],
  waypoints: [],
  lengthM: 450,
  ascentM: null,
  revision: 1,
};

export function createReadinessDocument(overrides) {
  const items = Object.fromEntries(READINESS_KEYS.map((key) => [key, true]));
  return {
    items,
    isMapRequired: false,
    isForegroundOnly: false,
    checkedAt: 1000,
    revision: 1,
    ...overrides,
  };
}

export function createPositionDocument(overrides) {
  return {
    lat: 46.5,
    lon: 8,
    accuracyM: 10,
    battery: 0.8,
    recordedAt: 2000,
    heartRate: 90,
    steps: 100,
    ...overrides,
  };
}

export function createSosDocument(overrides) {
  return {
    kind: 'sos',
    createdAt: 2000,
    lat: 46.5,
    lon: 8,
    accuracyM: 10,
    fixRecordedAt: 2000,
    ...overrides,
  };
}
