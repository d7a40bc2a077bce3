import { COUNTRY_MAX_ZOOM, STREET_ZOOM } from '../../src/domain/mapTiles';
import type { Point } from '../../src/domain/mercator';
import { romanizeName } from '../sources/romanization';
import { getPointDistance } from './geometry';
import { measureTextWidth, type Label, type LabelStyle } from './labelLayout';
import type { Feature } from './vectorSource';

const ROAD_STYLE: LabelStyle = { fontSize: 9.5, weight: 'Medium', color: 'mutedText', spacing: 8 };
const RIVER_STYLE: LabelStyle = { fontSize: 10, weight: 'Medium', color: 'waterText', spacing: 8 };
const PARK_STYLE: LabelStyle = { fontSize: 10, weight: 'Medium', color: 'parkText', spacing: 14 };
const LANDMARK_STYLE: LabelStyle = { ...PARK_STYLE, color: 'landmarkText' };
const PALACE_STYLE: LabelStyle = { ...LANDMARK_STYLE, fontSize: 11, spacing: 4 };

const LABELLED_ROAD_CLASSES = ['trunk', 'primary', 'secondary', 'tertiary'];
const MIN_PEAK_ELEVATIONS: Partial<Record<number, number>> = { 11: 700, 12: 250, 13: 100, 14: 0 };
/** A line counts as straight while its chord is at least this fraction of its length. */
const MIN_STRAIGHTNESS = 0.992;

/** Short, all-Korean names only: the source also holds notes, translations and whole sentences. */
const DISPLAYABLE_NAME = /^[가-힣][가-힣0-9 ]{1,10}$/;
const PALACE_NAME = /^(..궁|종묘|.+한옥마을)$/;
const LANDMARK_NAME = /[국시도]립.*관$|(대학교|시장|해수욕장|향교|수목원)$/;
const MINOR_PARK_NAME = /(어린이|소|근린|마을|쌈지|호) ?공원|^수변 ?공원|놀이터|쉼터|마당|\d/;

function scalePoint({ x, y }: Point, zoom: number): Point {
  return { x: x * 2 ** zoom, y: y * 2 ** zoom };
}

/** Returns a label for each straight stretch of `feature` that is as long as its name. */
function createLineLabels(feature: Feature, style: LabelStyle, zoom: number): Label[] {
  const textWidth = measureTextWidth(feature.name, style.fontSize, style.weight);
  return feature.paths.flatMap((path) => {
    const points = path.map((point) => scalePoint(point, zoom));
    return points.flatMap((start, startIndex) => {
      let length = 0;
      let endIndex = startIndex;
      while (length < textWidth && endIndex < points.length - 1) {
        length += getPointDistance(points[endIndex], points[endIndex + 1]);
        endIndex += 1;
      }
      const end = points[endIndex];
      if (getPointDistance(start, end) < Math.max(textWidth, length * MIN_STRAIGHTNESS)) {
        return [];
      }
      const position = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
      // `atan` stays within a quarter turn, so the text is never upside down.
      const angle = Math.atan((end.y - start.y) / (end.x - start.x));
      return [{ position, angle, text: feature.name, style }];
    });
  });
}

type FeatureLabels = { palaces: Label[]; peaks: Label[]; lines: Label[]; landmarks: Label[] };

/** Returns label candidates for the named `features` of the vector source, best first. */
export function createFeatureLabels(features: Feature[], zoom: number): FeatureLabels {
  const named = features.filter(({ name }) => DISPLAYABLE_NAME.test(name));
  const createPointLabel = (feature: Feature, style: LabelStyle): Label => ({
    position: scalePoint(feature.paths[0][0], zoom),
    text: feature.name,
    style,
  });
  const selectPoints = (classNames: string[], pattern: RegExp): Feature[] =>
    named.filter(
      ({ layer, className, name }) =>
        layer === 'poi' && classNames.includes(className) && pattern.test(name),
    );
  const selectLines = (layerName: string, classNames: string[], style: LabelStyle): Label[] =>
    classNames.flatMap((expectedClass) =>
      named
        .filter(({ layer, className }) => layer === layerName && className === expectedClass)
        .filter(({ isTunnel }) => !isTunnel)
        .flatMap((feature) => createLineLabels(feature, style, zoom)),
    );

  const palaces = selectPoints(['attraction', 'castle'], PALACE_NAME).map((feature) => ({
    ...createPointLabel(feature, PALACE_STYLE),
    latinText: feature.name.length <= 3 ? romanizeName(feature.name) : undefined,
  }));
  const peaks = named
    .filter(({ layer, name }) => layer === 'mountain_peak' && name.endsWith('산'))
    .filter(({ elevation }) => elevation >= (MIN_PEAK_ELEVATIONS[zoom] ?? Infinity))
    .sort((first, second) => second.elevation - first.elevation)
    .map((feature): Label => ({
      ...createPointLabel(feature, PARK_STYLE),
      latinText: romanizeName(feature.name),
      symbol: { type: 'peak' },
    }));
  const rivers = zoom > COUNTRY_MAX_ZOOM ? selectLines('waterway', ['river'], RIVER_STYLE) : [];
  if (zoom < STREET_ZOOM) {
    return { palaces, peaks, lines: rivers, landmarks: [] };
  }

  const landmarks = selectPoints(['college', 'museum', 'attraction', 'grocery'], LANDMARK_NAME)
    .filter(({ subclass }) => subclass !== 'college' && subclass !== 'supermarket')
    .sort((first, second) => Number(isMajorLandmark(second)) - Number(isMajorLandmark(first)))
    .map((feature): Label => ({
      ...createPointLabel(feature, LANDMARK_STYLE),
      symbol: { type: 'landmark' },
    }));
  const parks = selectPoints(['park'], /(공원|숲)$/)
    .filter(({ name }) => !MINOR_PARK_NAME.test(name))
    .map((feature) => createPointLabel(feature, PARK_STYLE));
  const roads = selectLines('transportation_name', LABELLED_ROAD_CLASSES, ROAD_STYLE).filter(
    ({ text }) => text.endsWith('로'),
  );
  return { palaces, peaks, lines: [...rivers, ...roads], landmarks: [...landmarks, ...parks] };
}

function isMajorLandmark({ name, subclass }: Feature): boolean {
  return name.startsWith('국립') || subclass === 'university';
}
