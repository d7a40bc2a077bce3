import { type Box, doBoxesOverlap, moveBox } from './box';
import { sortByDistance, type Coordinate } from './geo';
import { MAX_ZOOM, MIN_ZOOM, STREET_ZOOM } from './mapTiles';
import { clampValue, projectCoordinate, unprojectPoint, type Point, type Size } from './mercator';

export interface Cluster<Item> {
  /** The mean position of `items`. */
  coordinate: Coordinate;
  items: Item[];
}

export interface LabelCandidate {
  coordinate: Coordinate;
  /** Absent for a marker that has no label but that labels must not cover. */
  text?: string;
}

interface Group<Item> extends Point {
  items: Item[];
}

// All sizes are in points.
const CLUSTER_DISTANCE = 40;
/** A pin's head is this far above its coordinate; a cluster's badge is centered on it. */
const PIN_HEAD_OFFSET = 22;
/** Covers both a pin, which stands on its coordinate, and a badge, which is centered on it. */
const MARKER_BOX: Box = { left: -18, top: -42, right: 18, bottom: 16 };
const LABEL = { top: 3, bottom: 34, maxWidth: 148, padding: 18, wideGlyph: 12, narrowGlyph: 7 };
/** Room for a pin between the framed libraries and the edges of the view. */
const FRAME_MARGIN = { x: 28, y: 44 };

const NEARBY_RADIUS_METERS = 3000;

function doMarkersOverlap(first: Group<unknown>, second: Group<unknown>): boolean {
  const getCenterY = ({ y, items }: Group<unknown>): number =>
    items.length === 1 ? y - PIN_HEAD_OFFSET : y;
  return Math.hypot(first.x - second.x, getCenterY(first) - getCenterY(second)) < CLUSTER_DISTANCE;
}

/** Groups `items` until no two markers overlap at `zoom`. Nothing is grouped at `MAX_ZOOM`. */
export function clusterPins<Item extends Coordinate>(
  items: readonly Item[],
  zoom: number,
): Cluster<Item>[] {
  const groups: Group<Item>[] = [];
  for (const item of items) {
    let group = { ...projectCoordinate(item, zoom), items: [item] };
    // A merge moves the center, which can bring it within reach of another group.
    while (zoom < MAX_ZOOM) {
      const { x, y, items: members } = group;
      const index = groups.findIndex((other) => doMarkersOverlap(other, group));
      if (index < 0) break;
      const [neighbor] = groups.splice(index, 1);
      const weight = members.length / (members.length + neighbor.items.length);
      group = {
        x: neighbor.x + (x - neighbor.x) * weight,
        y: neighbor.y + (y - neighbor.y) * weight,
        items: [...neighbor.items, ...members],
      };
    }
    groups.push(group);
  }
  return groups.map((group) => ({ coordinate: unprojectPoint(group, zoom), items: group.items }));
}

/** Returns the first whole zoom above `zoom` at which `items` no longer form one cluster. */
export function getExpansionZoom(items: readonly Coordinate[], zoom: number): number {
  let expansionZoom = Math.min(Math.round(zoom) + 1, MAX_ZOOM);
  while (expansionZoom < MAX_ZOOM && clusterPins(items, expansionZoom).length === 1) {
    expansionZoom += 1;
  }
  return expansionZoom;
}

function estimateLabelBox(text: string): Box {
  const textWidth = [...text].reduce(
    (sum, character) => sum + (character < '\u1100' ? LABEL.narrowGlyph : LABEL.wideGlyph),
    0,
  );
  const halfWidth = Math.min(textWidth + LABEL.padding, LABEL.maxWidth) / 2;
  return { left: -halfWidth, top: LABEL.top, right: halfWidth, bottom: LABEL.bottom };
}

/** Returns, for each candidate, whether its label has room at `zoom`. Earlier labels win. */
export function findVisibleLabels(candidates: readonly LabelCandidate[], zoom: number): boolean[] {
  const points = candidates.map(({ coordinate }) => projectCoordinate(coordinate, zoom));
  const occupiedBoxes = points.map((point) => moveBox(MARKER_BOX, point));
  return candidates.map(({ text }, index) => {
    if (text === undefined) return false;
    const box = moveBox(estimateLabelBox(text), points[index]);
    const hasRoom = occupiedBoxes.every(
      (other, otherIndex) => otherIndex === index || !doBoxesOverlap(box, other),
    );
    if (hasRoom) occupiedBoxes.push(box);
    return hasRoom;
  });
}

/**
 * Returns the closest whole zoom, up to street level, at which a view of `size` centered on
 * `center` shows the nearest `count` items. One that is much farther than the nearest is left out.
 */
export function getNearbyZoom(
  center: Coordinate,
  items: readonly Coordinate[],
  { size, count }: { size: Size; count: number },
): number {
  const nearest = sortByDistance(items, center).slice(0, count);
  const radiusMeters = Math.max(NEARBY_RADIUS_METERS, (nearest.at(0)?.distanceMeters ?? 0) * 2);
  const centerPoint = projectCoordinate(center, 0);
  const scales = nearest
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .flatMap(({ item }) => {
      const { x, y } = projectCoordinate(item, 0);
      return [
        Math.max(size.width / 2 - FRAME_MARGIN.x, FRAME_MARGIN.x) / Math.abs(x - centerPoint.x),
        Math.max(size.height / 2 - FRAME_MARGIN.y, FRAME_MARGIN.y) / Math.abs(y - centerPoint.y),
      ];
    });
  return clampValue(Math.floor(Math.log2(Math.min(...scales))), MIN_ZOOM, STREET_ZOOM);
}
