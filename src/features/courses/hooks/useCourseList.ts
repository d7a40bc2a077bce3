import { type RouteProp, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { type Course, sortCourses } from '@/domain/course';
import { usePaneLayout } from '@/hooks/useLayout';
import type { TabParamList } from '@/navigation/routes';
import { useDetailPane } from '@/navigation/useDetailPane';
import { useToday } from '@/stores/clockStore';
import { useCourse, useCourseStore } from '@/stores/courseStore';

import { type DiscardPrompt, useLeaveGuard } from './useLeaveGuard';

export interface CourseList {
  courses: Course[];
  /** The course in the right pane. Always undefined on a narrow screen. */
  selectedCourseId?: string;
  openCourse: (courseId: string) => void;
  closeCourse: () => void;
  discardPrompt: DiscardPrompt;
}

export function useCourseList(): CourseList {
  const courses = useCourseStore((state) => state.courses);
  const today = useToday();
  const { isWide } = usePaneLayout();
  const { selection, openDetail, closeDetail } = useDetailPane('CourseEditor');
  const selectedCourse = useCourse(selection?.courseId);
  const selectedCourseId = isWide ? selectedCourse?.id : undefined;
  const { requestLeave, discardPrompt } = useLeaveGuard(selectedCourseId);

  // A course can be deleted from the list or from Settings while the pane shows it.
  useEffect(() => {
    if (selection && !selectedCourse) {
      closeDetail();
    }
  }, [selection, selectedCourse, closeDetail]);

  function openCourse(courseId: string): void {
    if (courseId !== selectedCourseId) {
      requestLeave(() => openDetail({ courseId }));
    }
  }

  const { params } = useRoute<RouteProp<TabParamList, 'Courses'>>();
  const showSavedCourse = useEffectEvent((courseId: string | undefined) => {
    if (courseId && isWide) {
      openDetail({ courseId });
    }
  });
  useEffect(() => showSavedCourse(params?.savedCourseId), [params]);

  return {
    courses: sortCourses(courses, today),
    selectedCourseId,
    openCourse,
    closeCourse: closeDetail,
    discardPrompt,
  };
}
