// Under load, the Firestore emulator occasionally drops a listener's update or times out a lock.
// The tests' clock stands still, so the app's own retries cannot recover from that.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
