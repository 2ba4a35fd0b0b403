// Where each vector tile schema keeps the features that the hiking style draws.

function selectLayer(dataLayer) {
  return { dataLayer };
}

function selectValues(dataLayer, propertyName, values) {
  return { dataLayer, filter: (zoom, { props }) => values.includes(props[propertyName]) };
}

const selectClasses = (dataLayer, classes) => selectValues(dataLayer, 'class', classes);
const selectKinds = (dataLayer, kinds) => selectValues(dataLayer, 'kind', kinds);

const MAJOR_ROADS = ['motorway', 'trunk', 'primary', 'secondary'];
const HIKING_AMENITIES = [
  'alpine_hut',
  'wilderness_hut',
  'shelter',
  'camp_site',
  'drinking_water',
  'viewpoint',
  'hospital',
];

const openMapTiles = {
  settlements: [selectClasses('landuse', ['residential', 'commercial', 'industrial', 'retail'])],
  grass: [selectClasses('landcover', ['grass', 'farmland', 'wetland'])],
  forests: [selectClasses('landcover', ['wood'])],
  rock: [selectClasses('landcover', ['rock'])],
  sand: [selectClasses('landcover', ['sand'])],
  ice: [selectClasses('landcover', ['ice'])],
  water: [selectLayer('water')],
  waterways: [selectLayer('waterway')],
  buildings: [selectLayer('building')],
  borders: [selectValues('boundary', 'admin_level', [2])],
  railways: [selectClasses('transportation', ['rail', 'aerialway', 'cable_car'])],
  majorRoads: [selectClasses('transportation', MAJOR_ROADS)],
  minorRoads: [selectClasses('transportation', ['tertiary', 'minor', 'service'])],
  tracks: [selectClasses('transportation', ['track'])],
  paths: [selectClasses('transportation', ['path'])],
  townLabels: [selectClasses('place', ['city', 'town'])],
  villageLabels: [selectClasses('place', ['village', 'suburb', 'hamlet', 'island'])],
  landmarkLabels: [selectLayer('mountain_peak'), selectValues('poi', 'subclass', HIKING_AMENITIES)],
  waterLabels: [selectLayer('water_name')],
  waterwayLabels: [selectLayer('waterway')],
  roadLabels: [selectLayer('transportation_name')],
};

const shortbread = {
  settlements: [selectKinds('land', ['residential', 'commercial', 'industrial', 'retail'])],
  grass: [
    selectKinds('land', ['grass', 'grassland', 'meadow', 'heath', 'scrub', 'farmland', 'orchard']),
    selectKinds('land', ['vineyard', 'park', 'garden', 'allotments', 'cemetery', 'marsh', 'bog']),
  ],
  forests: [selectKinds('land', ['forest'])],
  rock: [selectKinds('land', ['bare_rock', 'scree', 'shingle'])],
  sand: [selectKinds('land', ['sand', 'beach'])],
  ice: [selectKinds('water_polygons', ['glacier'])],
  water: [selectLayer('ocean'), selectLayer('water_polygons')],
  waterways: [selectLayer('water_lines')],
  buildings: [selectLayer('buildings')],
  borders: [selectValues('boundaries', 'admin_level', [2])],
  railways: [
    selectKinds('streets', ['rail', 'narrow_gauge', 'funicular']),
    selectLayer('aerialways'),
  ],
  majorRoads: [selectKinds('streets', MAJOR_ROADS)],
  minorRoads: [
    selectKinds('streets', ['tertiary', 'unclassified', 'residential', 'living_street', 'service']),
  ],
  tracks: [selectKinds('streets', ['track'])],
  paths: [selectKinds('streets', ['path', 'footway', 'steps', 'cycleway', 'pedestrian'])],
  townLabels: [selectKinds('place_labels', ['capital', 'state_capital', 'city', 'town'])],
  villageLabels: [selectKinds('place_labels', ['village', 'suburb', 'hamlet', 'island'])],
  landmarkLabels: [
    selectValues('pois', 'tourism', HIKING_AMENITIES),
    selectValues('pois', 'amenity', HIKING_AMENITIES),
  ],
  waterLabels: [selectLayer('water_polygons_labels')],
  waterwayLabels: [selectLayer('water_lines_labels')],
  roadLabels: [selectLayer('street_labels')],
};

export const VECTOR_SCHEMAS = { openMapTiles, shortbread };
