import {
  type Course,
  type CourseContent,
  findAnchorStop,
  getStopKey,
  omitLeg,
  type Stop,
} from './course';
import { attachLegs, getStoredRoutes, type RoutesByLegKey } from './courseLegs';
import { getTitleError, normalizeTitle } from './courseTitle';
import type { IsoDate } from './koreanTime';

/** A link lasts 90 days. Reusing only a recent one leaves the recipient most of that time. */
const SHARE_REUSE_MILLISECONDS = 7 * 24 * 60 * 60 * 1000;

/** A course being edited. Its stops carry no legs, so reordering cannot leave a stale one. */
export interface CourseDraft {
  id: string;
  title: string;
  date?: IsoDate;
  stops: Stop[];
  savedRoutes: RoutesByLegKey;
  /** The anchor when editing began, which the editor offers back when no library is left. */
  initialAnchorStop: Stop;
}

export function createDraft({
  id,
  title,
  date,
  stops,
}: CourseContent & { id: string }): CourseDraft {
  return {
    id,
    title,
    date,
    stops: stops.map(omitLeg),
    savedRoutes: getStoredRoutes(stops),
    initialAnchorStop: omitLeg(findAnchorStop(stops) ?? stops[0]),
  };
}

export function isDraftValid(draft: CourseDraft): boolean {
  return !getTitleError(draft.title) && findAnchorStop(draft.stops) !== undefined;
}

/** Compares what the user edits. A route that arrives later is not an edit. */
export function hasUnsavedChanges(draft: CourseDraft, savedCourse: Course | undefined): boolean {
  return (
    !savedCourse ||
    normalizeTitle(draft.title) !== savedCourse.title ||
    draft.date !== savedCourse.date ||
    draft.stops.map(getStopKey).join('\n') !== savedCourse.stops.map(getStopKey).join('\n')
  );
}

export function getDraftContent(draft: CourseDraft, routes: RoutesByLegKey): CourseContent {
  return {
    title: normalizeTitle(draft.title),
    date: draft.date,
    stops: attachLegs(draft.stops, routes),
  };
}

function serializeContent({ title, date, stops }: CourseContent): string {
  const stopValues = stops.map((stop) => [getStopKey(stop), stop.legWalkMinutes, stop.legPath]);
  return JSON.stringify([title, date, stopValues]);
}

export function hasSameContent(first: CourseContent, second: CourseContent): boolean {
  return serializeContent(first) === serializeContent(second);
}

/** Returns the course to store. Changed content loses its link, which shows the old content. */
export function buildCourse(
  id: string,
  content: CourseContent,
  previousCourse: Course | undefined,
  now: Date,
): Course {
  if (previousCourse && hasSameContent(previousCourse, content)) {
    return previousCourse;
  }
  const updatedAt = now.toISOString();
  const createdAt = previousCourse?.createdAt ?? updatedAt;
  return {
    id,
    title: content.title,
    date: content.date,
    stops: content.stops,
    createdAt,
    updatedAt,
  };
}

/** Returns the saved course's link if it is recent and shows exactly `content`. */
export function getReusableShareId(
  savedCourse: Course | undefined,
  content: CourseContent,
  now: Date,
): string | undefined {
  if (!savedCourse?.sharedAt || !hasSameContent(savedCourse, content)) {
    return undefined;
  }
  const ageMilliseconds = now.getTime() - Date.parse(savedCourse.sharedAt);
  return ageMilliseconds < SHARE_REUSE_MILLISECONDS ? savedCourse.shareId : undefined;
}
