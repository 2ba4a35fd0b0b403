import { buildBaseMap } from './map/buildBaseMap.js';
import { buildMapPage } from './map/buildMapPage.js';

await buildBaseMap();
await buildMapPage();
