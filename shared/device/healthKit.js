import {
  isHealthDataAvailable,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const STEP_COUNT_TYPE = 'HKQuantityTypeIdentifierStepCount';

function createFilter(since) {
  return { date: { startDate: new Date(since) } };
}

/** The health adapter for iOS. Reads reject while the phone is locked and HealthKit is encrypted. */
export const healthKit = {
  /** HealthKit does not reveal a refusal to read: it reports success and then returns no samples. */
  async requestPermission() {
    if (!isHealthDataAvailable()) return 'unavailable';
    const isCompleted = await requestAuthorization({ toRead: [HEART_RATE_TYPE, STEP_COUNT_TYPE] });
    return isCompleted ? 'granted' : 'denied';
  },

  async readHeartRate({ since }) {
    const [sample] = await queryQuantitySamples(HEART_RATE_TYPE, {
      filter: createFilter(since),
      unit: 'count/min',
      ascending: false,
      limit: 1,
    });
    if (!sample) return null;
    return { beatsPerMinute: Math.round(sample.quantity), measuredAt: sample.endDate.getTime() };
  },

  async readSteps({ since }) {
    const { sumQuantity } = await queryStatisticsForQuantity(STEP_COUNT_TYPE, ['cumulativeSum'], {
      filter: createFilter(since),
      unit: 'count',
    });
    return sumQuantity ? Math.round(sumQuantity.quantity) : null;
  },
};
