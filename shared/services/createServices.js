import compact from 'lodash/compact.js';

import { createStorage } from '../data/storage.js';
import { createAlertActionService } from './alerts/alertActionService.js';
import { createAlertEventService } from './alerts/alertEventService.js';
import { createAlertMonitor } from './alerts/alertMonitor.js';
import { createAlertNotifier } from './alerts/alertNotifier.js';
import { createAlertService } from './alerts/alertService.js';
import { createNotificationResponseService } from './alerts/notificationResponseService.js';
import { createTrackService } from './alerts/trackService.js';
import { createDeletionService } from './deletionService.js';
import { createDeviceService } from './deviceService.js';
import { createLifecycle } from './lifecycle.js';
import { createTileService } from './map/tileService.js';
import { createNearbyIntake } from './nearby/nearbyIntake.js';
import { createNearbyService } from './nearby/nearbyService.js';
import { createEntitlementService } from './plus/entitlementService.js';
import { createHistoryService } from './plus/historyService.js';
import { createMapPackageService } from './plus/mapPackageService.js';
import { createShareLinkService } from './plus/shareLinkService.js';
import { createProfileService } from './profileService.js';
import { createSettingsService } from './settingsService.js';
import { createConnectionService } from './sync/connectionService.js';
import { createOutboxSender } from './sync/outboxSender.js';
import { createOutboxService } from './sync/outboxService.js';
import { createPositionIntake } from './sync/positionIntake.js';
import { createReceiverService } from './sync/receiverService.js';
import { createSosSender } from './sync/sosSender.js';
import { createTripIntake } from './sync/tripIntake.js';
import { createFixRecorder } from './tracking/fixRecorder.js';
import { createHealthService } from './tracking/healthService.js';
import { createPositionService } from './tracking/positionService.js';
import { createTrackingService } from './tracking/trackingService.js';
import { createBreakService } from './trips/breakService.js';
import { createMembershipService } from './trips/membershipService.js';
import { createOrganizerService } from './trips/organizerService.js';
import { createReadinessService } from './trips/readinessService.js';
import { createReminderService } from './trips/reminderService.js';
import { createRouteService } from './trips/routeService.js';
import { createTripNotifier } from './trips/tripNotifier.js';
import { createTripService } from './trips/tripService.js';
import { createWatchService } from './watch/watchService.js';

/**
 * Wires the services to each other and to the adapters. `exportedFiles`, `nearby` and `watchLink`
 * are optional.
 */
export function createServices({
  appState,
  backend,
  battery,
  billing,
  clock,
  database,
  exportedFiles,
  health,
  location,
  mapFiles,
  nearby,
  network,
  notifications,
  random,
  secureStore,
  watchLink,
}) {
  // State
  const storage = createStorage(database);
  const settings = createSettingsService({ storage });
  const device = createDeviceService({ location, notifications, battery, appState });
  const connection = createConnectionService({ backend, network, settings, clock });
  const outbox = createOutboxService({ storage, clock });
  const trips = createTripService({ storage, outbox, settings, clock });
  const routes = createRouteService({ storage, trips });
  const positions = createPositionService();

  // Alerts
  const tracks = createTrackService({ storage, routes, positions, clock });
  const alertEvents = createAlertEventService({ storage, outbox, trips, settings, clock, random });
  const alerts = createAlertService({ storage, trips, alertEvents, clock });
  const alertNotifier = createAlertNotifier({
    notifications,
    storage,
    alerts,
    trips,
    tracks,
    positions,
    settings,
    connection,
    clock,
  });
  // `receiver` depends on `alertMonitor`, so it is created later and resolved at call time.
  const isAwaitingPositions = (trip) => receiver.isAwaitingPositions(trip);
  const alertMonitor = createAlertMonitor({
    trips,
    tracks,
    positions,
    alerts,
    alertNotifier,
    isAwaitingPositions,
    clock,
    random,
  });

  // Receiving and sending
  const tripIntake = createTripIntake({ trips, clock });
  const positionIntake = createPositionIntake({
    storage,
    outbox,
    trips,
    positions,
    alertMonitor,
    clock,
  });
  const receiver = createReceiverService({
    trips,
    device,
    backend,
    connection,
    storage,
    tripIntake,
    positionIntake,
    alertEvents,
    clock,
  });
  const sosSender = createSosSender({ storage, outbox, backend, connection, alertEvents });
  const outboxSender = createOutboxSender({
    storage,
    outbox,
    backend,
    connection,
    trips,
    receiver,
    clock,
  });

  // What a member does
  const organizer = createOrganizerService({
    trips,
    settings,
    alerts,
    alertEvents,
    connection,
    clock,
    random,
  });
  const membership = createMembershipService({
    trips,
    tripIntake,
    settings,
    alerts,
    connection,
    clock,
  });
  const profile = createProfileService({ settings, trips, membership, clock, random });
  const breaks = createBreakService({
    trips,
    settings,
    positions,
    alerts,
    membership,
    organizer,
    clock,
  });
  const healthSamples = createHealthService({ health, settings, trips, clock });
  const tracking = createTrackingService({ location, notifications, trips, device });
  const fixRecorder = createFixRecorder({
    trips,
    settings,
    device,
    positions,
    positionIntake,
    tracking,
    breaks,
    health: healthSamples,
    location,
    clock,
    random,
  });
  const alertActions = createAlertActionService({
    trips,
    settings,
    alerts,
    alertEvents,
    outbox,
    fixRecorder,
    clock,
  });
  const notificationResponses = createNotificationResponseService({
    notifications,
    alerts,
    alertActions,
  });
  const tripNotifier = createTripNotifier({ trips, device, notifications });
  const reminders = createReminderService({ trips, notifications, clock });

  // Maps and Trailkin Plus
  const tiles = createTileService({ mapFiles });
  const entitlement = createEntitlementService({
    billing,
    backend,
    connection,
    secureStore,
    clock,
  });
  const shareLinks = createShareLinkService({ backend, connection, random });
  const history = createHistoryService({ storage, settings, trips, routes, alerts });
  const mapPackages = createMapPackageService({
    storage,
    mapFiles,
    random,
    tiles,
    entitlement,
    trips,
    routes,
  });
  const readiness = createReadinessService({
    trips,
    settings,
    device,
    entitlement,
    mapPackages,
    clock,
  });

  // Other devices
  const nearbyIntake = createNearbyIntake({ trips, tripIntake, positionIntake, alertEvents });
  const nearbyPath =
    nearby &&
    createNearbyService({
      nearby,
      nearbyIntake,
      trips,
      settings,
      positions,
      alerts,
      alertEvents,
      clock,
    });
  const watch =
    watchLink &&
    createWatchService({
      watchLink,
      clock,
      settings,
      trips,
      positions,
      alerts,
      alertActions,
      alertNotifier,
      connection,
    });

  const localServices = compact([
    storage,
    settings,
    device,
    trips,
    outbox,
    routes,
    fixRecorder,
    positionIntake,
    alerts,
    alertEvents,
    alertActions,
    tracking,
    alertNotifier,
    alertMonitor,
    nearbyPath,
    organizer,
    healthSamples,
    mapPackages,
    readiness,
    tripNotifier,
    reminders,
    notificationResponses,
    watch,
  ]);
  const remoteServices = [sosSender, connection, outboxSender, receiver, entitlement];
  const dataHolders = compact([...localServices, ...remoteServices, shareLinks, exportedFiles]);
  const deletion = createDeletionService({ storage, settings, backend, connection, dataHolders });
  const app = createLifecycle({
    localServices,
    remoteServices: [...remoteServices, deletion],
    storage,
    fixRecorder,
    location,
    clock,
  });

  return {
    start: app.start,
    stop: app.stop,
    runTick: app.runTick,
    retryNow: connection.retryNow,
    alertActions,
    alerts,
    app,
    breaks,
    clock,
    connection,
    deletion,
    device,
    entitlement,
    health: healthSamples,
    history,
    mapPackages,
    membership,
    notificationResponses,
    organizer,
    outbox,
    positions,
    profile,
    reminders,
    routes,
    settings,
    shareLinks,
    storage,
    tiles,
    tracking,
    tracks,
    trips,
  };
}
