import { bundlePage, getHashSource } from './bundlePage.js';
import { writeGeneratedFile } from './generatedFiles.js';

/** Writes the WebView's page as a module. Its content security policy allows no request. */
export async function buildMapPage() {
  const { script, style } = await bundlePage('map/page.js');
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src ${getHashSource(script)}`,
    "style-src 'unsafe-inline'",
    'img-src data: blob:',
    'font-src data:',
  ].join('; ');

  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<title>Map</title>
<style>${style}</style>
</head>
<body><main id="map"></main><script>${script}</script></body>
</html>`;

  await writeGeneratedFile(
    'components/map/generated/mapPage.js',
    `export const mapPageHtml = ${JSON.stringify(html)};\n`,
  );
}
