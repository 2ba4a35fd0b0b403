import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';

import { onRequest } from 'firebase-functions/https';

import { findSharedTrip, getSharedView } from './sharedTrip.js';

const GENERATED_DIRECTORY = new URL('../generated/', import.meta.url);
const TILE_PATH_PATTERN = /\/tiles\/(\d{1,2}\/\d{1,4}\/\d{1,4})$/;
const LINK_PATH_PATTERN = /(?<positions>\/positions)?\/(?<token>[0-9a-f]{32})$/;
const INACTIVE_BODY = { message: 'This link is no longer active' };

async function sendTile(response, tilePath) {
  response.set('Cache-Control', 'public, max-age=604800');
  try {
    const gzippedTile = await readFile(new URL(`tiles/${tilePath}.pbf`, GENERATED_DIRECTORY));
    response.type('application/gzip').send(gzippedTile);
  } catch (error) {
    if (error.code !== 'ENOENT') {
      throw error;
    }
    // The open sea has no tiles.
    response.status(204).end();
  }
}

async function sendPage(request, response, pageName) {
  const pageJson = await readFile(new URL(`${pageName}.json`, GENERATED_DIRECTORY), 'utf8');
  const { html, contentSecurityPolicy } = JSON.parse(pageJson);
  response.type('html').set('Content-Security-Policy', contentSecurityPolicy);
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(gzipSync(html));
  } else {
    response.send(html);
  }
}

/**
 * Serves the family page at /{token}, its data at /positions/{token} and the base map at
 * /tiles/{z}/{x}/{y}. Every token that does not work gets the same 410 response.
 */
export const shareView = onRequest({ invoker: 'public' }, async (request, response) => {
  response.set({
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
    'X-Robots-Tag': 'noindex, nofollow',
  });

  const tilePath = TILE_PATH_PATTERN.exec(request.path)?.[1];
  if (tilePath) {
    await sendTile(response, tilePath);
    return;
  }

  const now = Date.now();
  const { token, positions } = LINK_PATH_PATTERN.exec(request.path)?.groups ?? {};
  const tripSnapshot = token && (await findSharedTrip(token, now));
  response.status(tripSnapshot ? 200 : 410);
  if (positions) {
    response.json(tripSnapshot ? await getSharedView(tripSnapshot, now) : INACTIVE_BODY);
  } else {
    await sendPage(request, response, tripSnapshot ? 'familyPage' : 'inactivePage');
  }
});
