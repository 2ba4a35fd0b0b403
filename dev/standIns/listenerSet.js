/** The subscribers of a stand-in. `notify` resolves after every listener's promise has resolved. */
export function createListenerSet() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async notify(value) {
      await Promise.all([...listeners].map((listener) => listener(value)));
    },
  };
}
