import dataset from '../../assets/data/dataset.json';
import { SEOUL_CENTER } from './geo';
import { MAX_ZOOM, STREET_ZOOM } from './mapTiles';
import { offsetCamera, projectCoordinate } from './mercator';
import { clusterPins, findVisibleLabels, getExpansionZoom, getNearbyZoom } from './pinLayout';

/** Returns the coordinate that is `x` points east and `y` points south of Seoul at zoom 12. */
const createPoint = (x, y = 0) => offsetCamera({ center: SEOUL_CENTER, zoom: 12 }, { x, y }).center;

describe('clusterPins', () => {
  it('groups overlapping pins at their mean position', () => {
    const clusters = clusterPins([createPoint(-10), createPoint(10), createPoint(200)], 12);

    expect(clusters.map(({ items }) => items.length)).toEqual([2, 1]);
    expect(clusters[0].coordinate.lng).toBeCloseTo(SEOUL_CENTER.lng, 6);
  });

  it('groups nothing at the closest zoom, so that every pin can be reached', () => {
    expect(clusterPins([createPoint(0), createPoint(0.5)], MAX_ZOOM)).toHaveLength(2);
  });

  it.each([6, 8.5, 11])('keeps every library once, with no overlap, at zoom %d', (zoom) => {
    const clusters = clusterPins(dataset.libraries, zoom);
    const points = clusters.map(({ coordinate, items }) => {
      const { x, y } = projectCoordinate(coordinate, zoom);
      // A pin's head is above its coordinate.
      return { x, y: items.length === 1 ? y - 22 : y };
    });
    const distances = points.flatMap((first, index) =>
      points.slice(0, index).map((second) => Math.hypot(first.x - second.x, first.y - second.y)),
    );

    expect(clusters.flatMap(({ items }) => items.map(({ id }) => id)).sort()).toEqual(
      dataset.libraries.map(({ id }) => id).sort(),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(40);
  });
});

describe('getExpansionZoom', () => {
  it('returns the first zoom that separates the pins', () => {
    expect(getExpansionZoom([createPoint(0), createPoint(15)], 12)).toBe(14);
  });

  it('stops at the closest zoom for pins in one building', () => {
    expect(getExpansionZoom([createPoint(0), createPoint(0)], 12)).toBe(MAX_ZOOM);
  });
});

describe('findVisibleLabels', () => {
  const text = '청운문학도서관';

  it('keeps the earlier of two labels that overlap', () => {
    const candidates = [0, 90, 300].map((x) => ({ coordinate: createPoint(x), text }));

    expect(findVisibleLabels(candidates, 12)).toEqual([true, false, true]);
  });

  it('hides a label that would lie under another marker', () => {
    const candidates = [{ coordinate: createPoint(0), text }, { coordinate: createPoint(0, 50) }];

    expect(findVisibleLabels(candidates, 12)).toEqual([false, false]);
  });
});

describe('getNearbyZoom', () => {
  const view = { size: { width: 390, height: 300 }, count: 3 };

  it.each([
    ['stays at street level beside a library', [createPoint(0)], STREET_ZOOM],
    ['stays at street level when there is no library', [], STREET_ZOOM],
    ['zooms out to a distant library', [createPoint(600)], 10],
    ['includes a second library nearby', [createPoint(10), createPoint(0, 90)], 12],
    ['ignores a second library that is much farther', [createPoint(10), createPoint(600)], 14],
  ])('%s', (_, items, expected) => {
    expect(getNearbyZoom(SEOUL_CENTER, items, view)).toBe(expected);
  });
});
