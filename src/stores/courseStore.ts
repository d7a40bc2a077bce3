import * as v from 'valibot';
import { create } from 'zustand';

import { courseContentSchema } from '@/api/courseSchema';
import type { Course, CourseContent } from '@/domain/course';
import {
  buildCourse,
  type CourseDraft,
  createDraft,
  hasSameContent,
  hasUnsavedChanges,
} from '@/domain/courseDraft';

import { createPersistedStore } from './persistedStore';

const courseSchema = v.object({
  ...courseContentSchema.entries,
  id: v.string(),
  createdAt: v.string(),
  updatedAt: v.string(),
  shareId: v.optional(v.string()),
  sharedAt: v.optional(v.string()),
});

/** Every function here that changes `courses` throws, and changes nothing, if the write fails. */
export const useCourseStore = createPersistedStore<{ courses: Course[] }>({
  key: 'courses',
  schema: v.object({ courses: v.array(courseSchema) }),
  initialState: { courses: [] },
});

/** Edits are kept outside the editor, which is mounted again when the device folds or rotates. */
export const useDraftStore = create<{ drafts: CourseDraft[] }>(() => ({ drafts: [] }));

function omitById<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

function findById<Item extends { id: string }>(items: Item[], id?: string): Item | undefined {
  return items.find((item) => item.id === id);
}

export function getCourse(courseId: string): Course | undefined {
  return findById(useCourseStore.getState().courses, courseId);
}

export function useCourse(courseId: string | undefined): Course | undefined {
  return useCourseStore(({ courses }) => findById(courses, courseId));
}

export function useStoredDraft(courseId: string): CourseDraft | undefined {
  return useDraftStore(({ drafts }) => findById(drafts, courseId));
}

export function useHasUnsavedChanges(courseId: string | undefined): boolean {
  const course = useCourse(courseId);
  return useDraftStore(({ drafts }) => {
    const draft = findById(drafts, courseId);
    return draft !== undefined && hasUnsavedChanges(draft, course);
  });
}

export function putDraft(draft: CourseDraft): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: [...omitById(drafts, draft.id), draft] }));
}

/** Starts from the saved course when there is no draft, and does nothing when there is neither. */
export function updateDraft(
  courseId: string,
  getChanges: (draft: CourseDraft) => Partial<CourseDraft>,
): void {
  const course = getCourse(courseId);
  const draft =
    findById(useDraftStore.getState().drafts, courseId) ?? (course && createDraft(course));
  if (draft) {
    putDraft({ ...draft, ...getChanges(draft) });
  }
}

export function discardDraft(courseId: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: omitById(drafts, courseId) }));
}

export function putCourse(course: Course): void {
  useCourseStore.setState(({ courses }) => ({
    courses: [...omitById(courses, course.id), course],
  }));
}

export function saveCourse(courseId: string, content: CourseContent): void {
  putCourse(buildCourse(courseId, content, getCourse(courseId), new Date()));
  discardDraft(courseId);
}

/** Remembers the link only if `content` is what the saved course holds. */
export function recordShareId(courseId: string, content: CourseContent, shareId: string): void {
  const course = getCourse(courseId);
  if (course && hasSameContent(course, content)) {
    putCourse({ ...course, shareId, sharedAt: new Date().toISOString() });
  }
}

/** Keeps the course's draft, so that undoing the deletion restores unsaved edits too. */
export function deleteCourse(courseId: string): void {
  useCourseStore.setState(({ courses }) => ({ courses: omitById(courses, courseId) }));
}

export function clearCourses(): void {
  useCourseStore.setState({ courses: [] });
  useDraftStore.setState({ drafts: [] });
}
