import { buildBaseMap } from './map/buildBaseMap.js';
import { buildFamilyPage } from './map/buildFamilyPage.js';
import { buildMapPage } from './map/buildMapPage.js';

await buildBaseMap();
await buildMapPage();
await buildFamilyPage();
