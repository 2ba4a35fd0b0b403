// Runs the e2e Jest project against a static export of the dev entry and fresh emulators.
import { execa } from 'execa';

import { createInterruptSignal } from './createInterruptSignal.js';
import { checkPrerequisites } from './prerequisites.js';
import { startEmulators } from './startEmulators.js';
import { startPreview } from './startPreview.js';

checkPrerequisites();
await import('./buildMap.js');

const signal = createInterruptSignal();
const emulators = await startEmulators({ signal });
let preview;
try {
  preview = await startPreview({ emulators, signal });
  const { exitCode } = await execa('jest', [...process.argv.slice(2), '--selectProjects', 'e2e'], {
    env: { ...emulators.environment, PREVIEW_URL: preview.url },
    preferLocal: true,
    stdio: 'inherit',
    cancelSignal: signal,
    reject: false,
  });
  process.exitCode = exitCode ?? 1;
} finally {
  preview?.stop();
  await emulators.stop();
}
