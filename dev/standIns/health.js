import { createStore } from 'zustand/vanilla';

export function createFakeHealth() {
  let readCount = 0;
  const store = createStore(() => ({
    permission: 'granted',
    behavior: 'normal',
    heartRateSample: null,
    steps: null,
  }));

  async function readValue(key) {
    readCount += 1;
    const state = store.getState();
    if (state.behavior === 'failing') {
      throw new Error(`Reading ${key} failed because behavior is "failing"`);
    }
    if (state.behavior === 'hanging') {
      return new Promise(() => {});
    }
    return state.permission === 'granted' ? state[key] : null;
  }

  return {
    requestPermission: async () => store.getState().permission,
    async readHeartRate({ since }) {
      const sample = await readValue('heartRateSample');
      return sample && sample.measuredAt >= since ? sample : null;
    },
    readSteps: () => readValue('steps'),

    store,
    setPermission: (permission) => store.setState({ permission }),
    setBehavior: (behavior) => store.setState({ behavior }),
    setHeartRate: (heartRateSample) => store.setState({ heartRateSample }),
    setSteps: (steps) => store.setState({ steps }),
    getReadCount: () => readCount,
  };
}
