import { createHash } from 'node:crypto';
import { build } from 'esbuild';

import { resolveProjectPath } from './generatedFiles.js';

/** Bundles a browser entry point. esbuild escapes closing tags, so both results can be inlined. */
export async function bundlePage(entryPath) {
  const { outputFiles } = await build({
    entryPoints: [resolveProjectPath(entryPath)],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['chrome110', 'safari16'],
    // Leaflet's stylesheet refers to images for controls that the map does not use.
    loader: { '.woff2': 'dataurl', '.png': 'empty' },
    outdir: 'page',
    write: false,
  });
  const getOutput = (extension) => outputFiles.find((file) => file.path.endsWith(extension)).text;
  return { script: getOutput('.js'), style: getOutput('.css') };
}

/** Returns the content security policy source that allows the inline script or style `text`. */
export function getHashSource(text) {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}
