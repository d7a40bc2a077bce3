import { type ReactElement, useLayoutEffect } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { useHasUnsavedChanges } from '@/stores/courseStore';

import { CourseEditor } from './CourseEditor';
import { useReturnToTabs } from './hooks/useReturnToTabs';

export function CourseEditorScreen({
  navigation,
  route,
}: RootScreenProps<'CourseEditor'>): ReactElement {
  const { courseId } = route.params;
  const returnToTabs = useReturnToTabs();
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
      onSaved={() => returnToTabs({ screen: 'Courses', params: { savedCourseId: courseId } })}
    />
  );
}
