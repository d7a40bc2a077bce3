import { createCenteredBox, doBoxesOverlap } from './box';
import { getStopCoordinate, type Stop } from './course';
import { getPathMidpoint, type Leg } from './courseLegs';
import type { Coordinate } from './geo';
import { type Point, projectCoordinate, type Size, unprojectPoint } from './mercator';

const STOP_MARKER_SIZE: Size = { width: 34, height: 34 };
const LABEL_SIZE: Size = { width: 60, height: 22 };

/** Tried in order, from the middle of the leg. The first keeps the label on the line. */
const LABEL_OFFSETS: Point[] = [
  { x: 0, y: 0 },
  { x: 0, y: -20 },
  { x: 0, y: 20 },
  { x: 22, y: -18 },
  { x: -22, y: 18 },
  { x: 22, y: 18 },
  { x: -22, y: -18 },
  { x: 0, y: -34 },
  { x: 0, y: 34 },
  { x: 50, y: 0 },
  { x: -50, y: 0 },
];

/** Leaves room for a label between two markers. */
const STOP_SEPARATION_POINTS = 90;

/** Positions each leg's label clear of the markers at `zoom`. A label with no room is omitted. */
export function positionLegLabels(
  stops: readonly Stop[],
  legs: readonly Leg[],
  zoom: number,
): { leg: Leg; coordinate: Coordinate }[] {
  const occupiedBoxes = stops.map((stop) =>
    createCenteredBox(projectCoordinate(getStopCoordinate(stop), zoom), STOP_MARKER_SIZE),
  );
  function hasRoomAt(center: Point): boolean {
    const box = createCenteredBox(center, LABEL_SIZE);
    return !occupiedBoxes.some((occupiedBox) => doBoxesOverlap(box, occupiedBox));
  }

  return legs.flatMap((leg) => {
    const midpoint = projectCoordinate(getPathMidpoint(leg.path), zoom);
    const center = LABEL_OFFSETS.map(({ x, y }) => ({ x: midpoint.x + x, y: midpoint.y + y })).find(
      hasRoomAt,
    );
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
