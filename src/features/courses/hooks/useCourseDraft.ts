import { useMemo, useState } from 'react';

import { type CourseDraft, createDraft } from '@/domain/courseDraft';
import { useCourse, useStoredDraft } from '@/stores/courseStore';

/** Keeps returning a discarded or deleted course, so that its screen can animate out. */
export function useCourseDraft(courseId: string): CourseDraft | undefined {
  const course = useCourse(courseId);
  const storedDraft = useStoredDraft(courseId);
  const draft = useMemo(
    () => storedDraft ?? (course && createDraft(course)),
    [storedDraft, course],
  );
  const [lastDraft, setLastDraft] = useState(draft);
  if (draft && draft !== lastDraft) {
    setLastDraft(draft);
  }
  return draft ?? lastDraft;
}
