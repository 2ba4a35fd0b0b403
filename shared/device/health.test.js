import * as HealthKit from '@kingstinct/react-native-healthkit';
import * as HealthConnect from 'react-native-health-connect';

import { healthConnect } from './healthConnect.js';
import { healthKit } from './healthKit.js';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  queryQuantitySamples: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
}));
jest.mock('react-native-health-connect');

const since = Date.parse('2024-07-01T10:00:00Z');

describe('Health Connect', () => {
  const { SDK_AVAILABLE, SDK_UNAVAILABLE } = HealthConnect.SdkAvailabilityStatus;

  test('is unavailable when it is not installed', async () => {
    HealthConnect.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE);

    expect(await healthConnect.requestPermission()).toBe('unavailable');
  });

  test.each([
    { recordType: 'Steps', expected: 'granted' },
    { recordType: 'BackgroundAccessPermission', expected: 'denied' },
  ])('reports a grant of only $recordType as $expected', async ({ recordType, expected }) => {
    HealthConnect.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
    HealthConnect.requestPermission.mockResolvedValue([{ accessType: 'read', recordType }]);

    expect(await healthConnect.requestPermission()).toBe(expected);
  });

  test('returns the newest sample of a heart rate series', async () => {
    const samples = [
      { beatsPerMinute: 110, time: '2024-07-01T10:01:00Z' },
      { beatsPerMinute: 132, time: '2024-07-01T10:02:00Z' },
    ];
    HealthConnect.readRecords.mockResolvedValue({ records: [{ samples }] });

    expect(await healthConnect.readHeartRate({ since })).toEqual({
      beatsPerMinute: 132,
      measuredAt: Date.parse('2024-07-01T10:02:00Z'),
    });
  });

  test('ignores a heart rate sample from before `since`', async () => {
    const samples = [{ beatsPerMinute: 110, time: new Date(since - 1).toISOString() }];
    HealthConnect.readRecords.mockResolvedValue({ records: [{ samples }] });

    expect(await healthConnect.readHeartRate({ since })).toBeNull();
  });

  test('returns null instead of 0 when no steps are recorded', async () => {
    HealthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 0 });

    expect(await healthConnect.readSteps({ since })).toBeNull();
  });
});

describe('HealthKit', () => {
  test('rounds a fractional heart rate, which the position schema would refuse', async () => {
    HealthKit.queryQuantitySamples.mockResolvedValue([
      { quantity: 131.6, endDate: new Date(since) },
    ]);

    expect(await healthKit.readHeartRate({ since })).toEqual({
      beatsPerMinute: 132,
      measuredAt: since,
    });
  });

  test('rounds a fractional step count', async () => {
    HealthKit.queryStatisticsForQuantity.mockResolvedValue({ sumQuantity: { quantity: 4210.4 } });

    expect(await healthKit.readSteps({ since })).toBe(4210);
  });

  test('returns null when no steps are recorded', async () => {
    HealthKit.queryStatisticsForQuantity.mockResolvedValue({});

    expect(await healthKit.readSteps({ since })).toBeNull();
  });
});
