import * as fc from 'fast-check';

export const PHONE_NAMES = ['Ana', 'Ben', 'Cleo'];

function createStepArbitrary(action, weight, values = [null]) {
  const arbitrary = fc.record({
    action: fc.constant(action),
    phoneIndex: fc.nat(PHONE_NAMES.length - 1),
    value: fc.constantFrom(...values),
  });
  return { weight, arbitrary };
}

/** A list of `{ action, phoneIndex, value }`. runFaultSchedule.js defines the actions. */
export const faultScheduleArbitrary = fc.array(
  fc.oneof(
    createStepArbitrary('advanceMinutes', 10, [0.5, 1, 2, 6]),
    createStepArbitrary('setBehavior', 4, ['walking', 'standing', 'offRoute', 'noFixes']),
    createStepArbitrary('raiseSos', 2),
    createStepArbitrary('cancelSos', 1),
    createStepArbitrary('acknowledgeAlerts', 1),
    createStepArbitrary('setLinkState', 5, ['up', 'down', 'downUnreported']),
    createStepArbitrary('setTimeoutMode', 3, [null, 'loseResponse', 'commitLate']),
    createStepArbitrary('deliverLateRequests', 2, ['inOrder', 'reversed', 'twice']),
    createStepArbitrary('refuseWrites', 2, ['none', 'somePositions', 'all']),
    createStepArbitrary('killStream', 1),
    createStepArbitrary('skewClockMinutes', 1, [1, 10, 1440]),
    createStepArbitrary('powerOffMinutes', 1, [1, 6, 12]),
    createStepArbitrary('setIsDiskFull', 1, [false, true]),
    createStepArbitrary('restart', 2),
  ),
  { maxLength: 50, size: 'max' },
);
