import { type Box, createCenteredBox, doBoxesOverlap } from './box';
import { getStopCoordinate, type Stop } from './course';
import { getPathMidpoint, type Leg } from './courseLegs';
import type { Coordinate } from './geo';
import { type Point, projectCoordinate, type Size, unprojectPoint } from './mercator';

const STOP_MARKER_SIZE: Size = { width: 34, height: 34 };
const LABEL_SIZE: Size = { width: 60, height: 22 };

/** From the middle of a leg. These stay within the margin that the map leaves around a course. */
const NEAR_LABEL_OFFSETS: Point[] = [
  { x: 0, y: 0 },
  { x: 0, y: -20 },
  { x: 0, y: 20 },
  { x: 22, y: -18 },
  { x: -22, y: 18 },
  { x: 22, y: 18 },
  { x: -22, y: -18 },
];
const FAR_LABEL_OFFSETS: Point[] = [
  { x: 0, y: -34 },
  { x: 0, y: 34 },
  { x: 50, y: 0 },
  { x: -50, y: 0 },
];

/** Leaves room for a label between two markers. */
const STOP_SEPARATION_POINTS = 90;

/** A segment crosses a box when their bounds overlap and the box has a corner on each side of it. */
function doesSegmentCrossBox(start: Point, end: Point, box: Box): boolean {
  const bounds = {
    left: Math.min(start.x, end.x),
    top: Math.min(start.y, end.y),
    right: Math.max(start.x, end.x),
    bottom: Math.max(start.y, end.y),
  };
  if (!doBoxesOverlap(bounds, box)) {
    return false;
  }
  const crossProducts = [box.left, box.right].flatMap((x) =>
    [box.top, box.bottom].map(
      (y) => (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x),
    ),
  );
  return Math.min(...crossProducts) < 0 && Math.max(...crossProducts) > 0;
}

function doesLabelCoverPath(center: Point, path: readonly Point[]): boolean {
  const box = createCenteredBox(center, LABEL_SIZE);
  return path.slice(1).some((end, index) => doesSegmentCrossBox(path[index], end, box));
}

/**
 * Positions each leg's label clear of the markers at `zoom`, and beside the leg's line if a near
 * offset allows it. A label with no room is omitted.
 */
export function positionLegLabels(
  stops: readonly Stop[],
  legs: readonly Leg[],
  zoom: number,
): { leg: Leg; coordinate: Coordinate }[] {
  const occupiedBoxes = stops.map((stop) =>
    createCenteredBox(projectCoordinate(getStopCoordinate(stop), zoom), STOP_MARKER_SIZE),
  );
  function findFreeCenters(midpoint: Point, offsets: Point[]): Point[] {
    return offsets
      .map(({ x, y }) => ({ x: midpoint.x + x, y: midpoint.y + y }))
      .filter((center) => {
        const box = createCenteredBox(center, LABEL_SIZE);
        return !occupiedBoxes.some((occupiedBox) => doBoxesOverlap(box, occupiedBox));
      });
  }

  return legs.flatMap((leg) => {
    const path = leg.path.map((coordinate) => projectCoordinate(coordinate, zoom));
    const midpoint = projectCoordinate(getPathMidpoint(leg.path), zoom);
    const nearCenters = findFreeCenters(midpoint, NEAR_LABEL_OFFSETS);
    const center =
      nearCenters.find((nearCenter) => !doesLabelCoverPath(nearCenter, path)) ??
      nearCenters.at(0) ??
      findFreeCenters(midpoint, FAR_LABEL_OFFSETS).at(0);
    if (!center) {
      return [];
    }
    occupiedBoxes.push(createCenteredBox(center, LABEL_SIZE));
    return [{ leg, coordinate: unprojectPoint(center, zoom) }];
  });
}

/** Returns the lowest zoom that separates each stop from the next. It is 0 for a single stop. */
export function getSeparationZoom(stops: readonly Stop[]): number {
  const points = stops.map((stop) => projectCoordinate(getStopCoordinate(stop), 0));
  const zooms = points.slice(1).map(({ x, y }, index) => {
    const distance = Math.hypot(x - points[index].x, y - points[index].y);
    return Math.log2(STOP_SEPARATION_POINTS / distance);
  });
  return Math.max(0, ...zooms);
}
