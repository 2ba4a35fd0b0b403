import maxBy from 'lodash/maxBy.js';
import * as HealthConnect from 'react-native-health-connect';

import { HOUR_MS } from '../../functions/contract/time.js';

const RECORD_TYPES = ['HeartRate', 'Steps'];
const PERMISSIONS = [...RECORD_TYPES, 'BackgroundAccessPermission'].map((recordType) => ({
  accessType: 'read',
  recordType,
}));

// A heart rate record is a series of samples, and the filter matches the start of the series.
const MAX_SERIES_DURATION_MS = HOUR_MS;

function createTimeRangeFilter(since) {
  return { operator: 'after', startTime: new Date(since).toISOString() };
}

/** The health adapter for Android. */
export const healthConnect = {
  async requestPermission() {
    const sdkStatus = await HealthConnect.getSdkStatus();
    if (sdkStatus !== HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';

    await HealthConnect.initialize();
    const grantedPermissions = await HealthConnect.requestPermission(PERMISSIONS);
    const canRead = grantedPermissions.some(({ recordType }) => RECORD_TYPES.includes(recordType));
    return canRead ? 'granted' : 'denied';
  },

  async readHeartRate({ since }) {
    await HealthConnect.initialize();
    const { records } = await HealthConnect.readRecords('HeartRate', {
      timeRangeFilter: createTimeRangeFilter(since - MAX_SERIES_DURATION_MS),
      ascendingOrder: false,
      pageSize: 1,
    });
    const samples = records
      .flatMap((record) => record.samples)
      .map(({ beatsPerMinute, time }) => ({ beatsPerMinute, measuredAt: Date.parse(time) }))
      .filter(({ measuredAt }) => measuredAt >= since);
    return maxBy(samples, 'measuredAt') ?? null;
  },

  async readSteps({ since }) {
    await HealthConnect.initialize();
    const { COUNT_TOTAL: stepCount } = await HealthConnect.aggregateRecord({
      recordType: 'Steps',
      timeRangeFilter: createTimeRangeFilter(since),
    });
    // The library reports 0 when no app records steps, which would look like a motionless hiker.
    return stepCount > 0 ? stepCount : null;
  },
};
