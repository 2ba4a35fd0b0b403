import { readFile } from 'node:fs/promises';

import { mdiTerrain } from '@mdi/js';

import { colors } from '../../global/theme.js';
import { bundlePage, getHashSource } from './bundlePage.js';
import { resolveProjectPath, writeGeneratedFile } from './generatedFiles.js';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="${colors.brand}" aria-hidden="true"><path d="${mdiTerrain}"/></svg>`;

async function writePage(pageName, { script, style }) {
  const content = await readFile(resolveProjectPath(`map/family/${pageName}.html`), 'utf8');
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src ${getHashSource(script)}`,
    `style-src ${getHashSource(style)}`,
    "connect-src 'self'",
    'img-src data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="${colors.brand}">
<meta name="format-detection" content="telephone=no">
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
<title>Trailkin Family Share</title>
<style>${style}</style>
</head>
<body>
<p class="logo">${LOGO_SVG}Trailkin</p>
${content}
<script>${script}</script>
</body>
</html>`;

  await writeGeneratedFile(
    `functions/generated/${pageName}.json`,
    JSON.stringify({ html, contentSecurityPolicy }),
  );
}

/** Writes the two pages that shareView serves, each with the policy for its response header. */
export async function buildFamilyPage() {
  const bundle = await bundlePage('map/family/familyPage.js');
  const colorProperties = Object.entries(colors).map(([name, color]) => `--${name}:${color}`);
  const style = `:root{${colorProperties.join(';')}}${bundle.style}`;

  await writePage('familyPage', { script: bundle.script, style });
  await writePage('inactivePage', { script: '', style });
}
