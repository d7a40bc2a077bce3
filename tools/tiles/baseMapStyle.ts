import type { Palette } from './palette';
import type { Feature } from './vectorSource';

/** Polygons are filled; a layer with a `width`, in points, is stroked. */
export type StyleLayer = {
  color: string;
  width?: number;
  filter: (feature: Feature) => boolean;
};

type WidthByZoom = Partial<Record<number, number>>;
type RoadStyle = { classNames: string[]; widths: WidthByZoom };

const THIN_TUNNEL_MIN_ZOOM = 13;

const STREET: RoadStyle = {
  classNames: ['minor', 'pedestrian'],
  widths: { 13: 0.8, 14: 1.4 },
};
const TERTIARY: RoadStyle = {
  classNames: ['tertiary'],
  widths: { 11: 0.7, 12: 1.1, 13: 1.8, 14: 3 },
};
const SECONDARY: RoadStyle = {
  classNames: ['secondary'],
  widths: { 10: 0.7, 11: 1.1, 12: 1.7, 13: 2.6, 14: 4 },
};
const PRIMARY: RoadStyle = {
  classNames: ['primary', 'trunk'],
  widths: { 8: 0.5, 9: 0.8, 10: 1.2, 11: 1.7, 12: 2.4, 13: 3.4, 14: 5 },
};
const MOTORWAY: RoadStyle = {
  classNames: ['motorway'],
  widths: { 6: 0.4, 7: 0.6, 8: 0.9, 9: 1.1, 10: 1.4, 11: 1.6, 12: 2, 13: 2.8, 14: 4 },
};

const RIVER_WIDTHS: WidthByZoom = { 8: 0.5, 9: 0.7, 10: 0.9, 11: 1.2, 12: 1.6, 13: 2.2, 14: 3 };
const STREAM_WIDTHS: WidthByZoom = { 14: 1.2 };
const RAIL_WIDTHS: WidthByZoom = { 10: 0.5, 11: 0.6, 12: 0.7, 13: 0.8, 14: 0.9 };

function createFill(color: string, layer: string, classNames?: string[]): StyleLayer {
  return {
    color,
    filter: (feature) =>
      feature.isPolygon &&
      feature.layer === layer &&
      (classNames?.includes(feature.className) ?? true),
  };
}

/** Returns no layer when `width` is undefined, which hides a line at that zoom. */
function createLine(
  color: string,
  width: number | undefined,
  filter: StyleLayer['filter'],
): StyleLayer[] {
  return width === undefined
    ? []
    : [{ color, width, filter: (feature) => !feature.isPolygon && filter(feature) }];
}

function isOfClass(feature: Feature, layer: string, classNames: string[]): boolean {
  return feature.layer === layer && classNames.includes(feature.className);
}

function createRoad({ classNames, widths }: RoadStyle, color: string, zoom: number): StyleLayer[] {
  const width = widths[zoom];
  const isRoad = (feature: Feature): boolean => isOfClass(feature, 'transportation', classNames);
  const isThin = ({ isRamp, isTunnel }: Feature): boolean =>
    isRamp || (isTunnel && zoom >= THIN_TUNNEL_MIN_ZOOM);
  return [
    ...createLine(color, width && width / 2, (feature) => isRoad(feature) && isThin(feature)),
    ...createLine(color, width, (feature) => isRoad(feature) && !isThin(feature)),
  ];
}

function getRoadLayers(palette: Palette, zoom: number): StyleLayer[] {
  return [
    ...createRoad(STREET, palette.minorRoad, zoom),
    ...[TERTIARY, SECONDARY, PRIMARY].flatMap((road) => createRoad(road, palette.road, zoom)),
    ...createLine(
      palette.rail,
      RAIL_WIDTHS[zoom],
      (feature) =>
        isOfClass(feature, 'transportation', ['rail']) && !feature.isTunnel && !feature.isSiding,
    ),
    ...createRoad(MOTORWAY, palette.motorway, zoom),
  ];
}

/** The layers that are clipped to the coastline, from bottom to top. */
export function getGroundLayers(palette: Palette, zoom: number): StyleLayer[] {
  const forest = createFill(palette.forest, 'landcover', ['wood']);
  if (zoom < 11) {
    return [forest];
  }
  return [
    createFill(palette.campus, 'landuse', ['university', 'college']),
    forest,
    createFill(palette.park, 'landcover', ['grass']),
    createFill(palette.park, 'landuse', ['stadium', 'theme_park', 'zoo']),
    createFill(palette.airport, 'aeroway', ['apron', 'runway']),
    ...createLine(palette.airport, 2 ** (zoom - 11), (feature) =>
      isOfClass(feature, 'aeroway', ['runway']),
    ),
  ];
}

/** The layers above the ground, from bottom to top. Bridges and piers cross the coastline. */
export function getSurfaceLayers(palette: Palette, zoom: number): StyleLayer[] {
  const createWaterway = (widths: WidthByZoom, classNames: string[]): StyleLayer[] =>
    createLine(
      palette.water,
      widths[zoom],
      (feature) => isOfClass(feature, 'waterway', classNames) && !feature.isTunnel,
    );
  return [
    createFill(palette.sand, 'landcover', ['sand']),
    createFill(palette.water, 'water'),
    ...createWaterway(RIVER_WIDTHS, ['river']),
    ...createWaterway(STREAM_WIDTHS, ['stream', 'canal']),
    ...getRoadLayers(palette, zoom),
  ];
}
