import { useTranslation } from 'react-i18next';

import type { Course, CourseContent } from '@/domain/course';
import { useStorageWrite } from '@/hooks/useStorageWrite';
import { deleteCourse, putCourse, saveCourse } from '@/stores/courseStore';

/** Each action shows its outcome in a toast, and returns whether the write succeeded. */
export interface CourseActions {
  saveWithToast: (courseId: string, content: CourseContent) => boolean;
  deleteWithUndo: (course: Course) => boolean;
}

export function useCourseActions(): CourseActions {
  const { t } = useTranslation(['courses', 'common']);
  const runWrite = useStorageWrite();

  return {
    saveWithToast: (courseId, content) =>
      runWrite(() => saveCourse(courseId, content), { message: t('saved') }),
    deleteWithUndo: (course) =>
      runWrite(() => deleteCourse(course.id), {
        message: t('deleted'),
        action: {
          label: t('common:actions.undo'),
          onPress: () => runWrite(() => putCourse(course)),
        },
      }),
  };
}
