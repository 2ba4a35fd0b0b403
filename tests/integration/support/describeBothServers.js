import { createEmulatorBackend } from '../../support/createEmulatorBackend.js';
import { createMemoryServer } from '../../support/memoryServer.js';

const BACKEND_FACTORIES = [
  ['the emulators', createEmulatorBackend],
  ['the memory server', createMemoryServer({ clock: Date }).createBackend],
];

/**
 * Runs `defineTests(createBackend)` against the emulators and against the memory server. The
 * simulations rely on the two agreeing.
 */
export function describeBothServers(defineTests) {
  describe.each(BACKEND_FACTORIES)('on %s', (_, createBackend) => {
    const backends = [];
    afterEach(() => Promise.all(backends.splice(0).map((backend) => backend.close())));

    defineTests(() => {
      const backend = createBackend();
      backends.push(backend);
      return backend;
    });
  });
}
