import {
  clusterRadarTargets,
  getRingDistancesM,
  layOutRadarLabels,
  layOutRingLabel,
} from './radarLayout.js';

const NORTH_UP = { radius: 150, rangeM: 600, headingDeg: 0 };
const VIEWPORT = { width: 390, height: 340 };

describe('getRingDistancesM', () => {
  test.each([
    [0, [20, 40, 60]],
    [300, [100, 200, 300]],
    [910, [400, 800, 1200]],
    [500_000, [10_000, 20_000, 30_000]],
  ])('for a farthest teammate at %d m returns %j', (maxDistanceM, expectedDistancesM) => {
    expect(getRingDistancesM(maxDistanceM, 'metric')).toEqual(expectedDistancesM);
  });

  test('uses whole miles in imperial units', () => {
    const distancesMi = getRingDistancesM(4000, 'imperial').map((ringM) => ringM / 1609.344);

    expect(distancesMi).toEqual([1, 2, expect.closeTo(3)]);
  });
});

describe('clusterRadarTargets', () => {
  test('draws a target due east to the right when north is up', () => {
    const [cluster] = clusterRadarTargets([{ distanceM: 300, bearingDeg: 90 }], NORTH_UP);

    expect(cluster).toMatchObject({ x: 75, y: expect.closeTo(0) });
  });

  test('draws a target due east at the top when the phone points east', () => {
    const [cluster] = clusterRadarTargets([{ distanceM: 300, bearingDeg: 90 }], {
      ...NORTH_UP,
      headingDeg: 90,
    });

    expect(cluster).toMatchObject({ x: 0, y: -75 });
  });

  test('clamps a target beyond rangeM to the outer ring', () => {
    const [cluster] = clusterRadarTargets([{ distanceM: 90_000, bearingDeg: 0 }], NORTH_UP);

    expect(cluster.y).toBe(-150);
  });

  test('merges eleven overlapping targets and keeps a distant one separate', () => {
    const group = Array.from({ length: 11 }, (_, index) => ({
      distanceM: 10,
      bearingDeg: index * 30,
    }));

    const clusters = clusterRadarTargets([{ distanceM: 500, bearingDeg: 0 }, ...group], NORTH_UP);

    expect(clusters.map((cluster) => cluster.targets.length)).toEqual([1, 11]);
  });
});

describe('layOutRadarLabels', () => {
  test('puts a label below its marker', () => {
    const [labelBox] = layOutRadarLabels([{ x: 50, y: 0, labelWidth: 60 }], VIEWPORT);

    expect(labelBox).toMatchObject({ x: 50, y: 26 });
  });

  test('puts a label above its marker when another marker is below', () => {
    const markers = [0, 40].map((y) => ({ x: 50, y, labelWidth: 60 }));

    const [labelBox] = layOutRadarLabels(markers, VIEWPORT);

    expect(labelBox).toMatchObject({ x: 50, y: -26 });
  });

  test('puts a label on the inner side of a marker at the edge of the viewport', () => {
    const [labelBox] = layOutRadarLabels([{ x: 170, y: 0, labelWidth: 100 }], VIEWPORT);

    expect(labelBox).toMatchObject({ x: 103, y: 0 });
  });

  test.each([
    ["this phone's dot", { x: 0, y: -26 }],
    ['the caption in a corner', { x: -80, y: 115 }],
  ])('puts a label above its marker when %s is below', (_, point) => {
    const [labelBox] = layOutRadarLabels([{ ...point, labelWidth: 60 }], VIEWPORT);

    expect(labelBox).toMatchObject({ x: point.x, y: point.y - 26 });
  });

  test('returns null for a label that fits nowhere', () => {
    const labelBoxes = layOutRadarLabels([{ x: 0, y: 0, labelWidth: 400 }], VIEWPORT);

    expect(labelBoxes).toEqual([null]);
  });
});

describe('layOutRingLabel', () => {
  test('puts the label inside the top of its ring', () => {
    expect(layOutRingLabel(100, { markers: [], labelBoxes: [] })).toMatchObject({ x: -22, y: -89 });
  });

  test('returns null when a marker covers part of the label', () => {
    expect(layOutRingLabel(100, { markers: [{ x: -50, y: -90 }], labelBoxes: [null] })).toBeNull();
  });
});
