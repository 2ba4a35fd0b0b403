// Runs the e2e Jest project against a static export of the dev entry and fresh emulators.
import { execa } from 'execa';

import { checkPrerequisites } from './prerequisites.js';
import { runWithEmulators } from './runWithEmulators.js';
import { startPreview } from './startPreview.js';

checkPrerequisites();
await import('./buildMap.js');

await runWithEmulators(async ({ emulators, signal }) => {
  const preview = await startPreview({ emulators, signal });
  try {
    const { exitCode } = await execa(
      'jest',
      [...process.argv.slice(2), '--selectProjects', 'e2e'],
      {
        env: { PREVIEW_URL: preview.url },
        preferLocal: true,
        stdio: 'inherit',
        cancelSignal: signal,
        reject: false,
      },
    );
    process.exitCode = exitCode ?? 1;
  } finally {
    preview.stop();
  }
});
