import { getStopCoordinate, type Stop } from './course';
import { getCourseCoordinates, type Leg } from './courseLegs';
import type { Coordinate } from './geo';
import { fitCamera, type Point, projectCoordinate, type Size } from './mercator';

/** Keeps the scale finite when all stops coincide. */
const MAX_OUTLINE_ZOOM = 18;

export interface CourseOutline {
  stopPoints: Point[];
  legPoints: Point[][];
}

/** Projects a course of at least one stop into a box of `size`, `margin` away from its edges. */
export function projectOutline(
  stops: readonly Stop[],
  legs: readonly Leg[],
  size: Size,
  margin: number,
): CourseOutline {
  const innerSize = { width: size.width - 2 * margin, height: size.height - 2 * margin };
  const camera = fitCamera(getCourseCoordinates(stops, legs), innerSize);
  const zoom = Math.min(camera.zoom, MAX_OUTLINE_ZOOM);
  const center = projectCoordinate(camera.center, zoom);

  function projectPoint(coordinate: Coordinate): Point {
    const { x, y } = projectCoordinate(coordinate, zoom);
    return { x: x - center.x + size.width / 2, y: y - center.y + size.height / 2 };
  }

  return {
    stopPoints: stops.map((stop) => projectPoint(getStopCoordinate(stop))),
    legPoints: legs.map((leg) => leg.path.map(projectPoint)),
  };
}
