/** Returns a signal that aborts when the process is asked to exit, in place of exiting at once. */
export function createInterruptSignal() {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  return controller.signal;
}
