import { type ReactElement, useLayoutEffect } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { useHasUnsavedChanges } from '@/stores/courseStore';

import { CourseEditor } from './CourseEditor';
import { useShowSavedCourse } from './hooks/useShowSavedCourse';

export function CourseEditorScreen({
  navigation,
  route,
}: RootScreenProps<'CourseEditor'>): ReactElement {
  const { courseId } = route.params;
  const showSavedCourse = useShowSavedCourse();
  const hasUnsavedChanges = useHasUnsavedChanges(courseId);

  // usePreventRemove would also intercept the move into the right pane when the device unfolds.
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: !hasUnsavedChanges }),
    [navigation, hasUnsavedChanges],
  );

  return (
    <CourseEditor
      key={courseId}
      courseId={courseId}
      onClose={navigation.goBack}
      onSaved={() => showSavedCourse(courseId)}
    />
  );
}
