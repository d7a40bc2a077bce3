import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScreenTitle } from '@/components/ScreenTitle';
import { StateView } from '@/components/StateView';
import { TwoPane } from '@/components/TwoPane';
import { useFloatingBarClearance } from '@/hooks/useLayout';
import { spacing } from '@/themes';

import { CourseRow } from './components/CourseRow';
import { DiscardChangesSheet } from './components/DiscardChangesSheet';
import { CourseEditor } from './CourseEditor';
import { useCourseActions } from './hooks/useCourseActions';
import { useCourseList } from './hooks/useCourseList';

export function CoursesScreen(): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const clearance = useFloatingBarClearance();
  const { deleteWithUndo } = useCourseActions();
  const { courses, selectedCourseId, openCourse, closeCourse, discardPrompt } = useCourseList();
  const hasCourses = courses.length > 0;

  return (
    <TwoPane
      detail={
        selectedCourseId && (
          <CourseEditor
            key={selectedCourseId}
            courseId={selectedCourseId}
            isInPane
            onClose={closeCourse}
          />
        )
      }
      emptyDetail={{
        illustration: hasCourses ? 'course' : 'places',
        message: t(hasCourses ? 'list.emptyPane' : 'list.emptyPaneWithoutCourses'),
      }}
    >
      <ScreenTitle title={t('list.title')} subtitle={t('list.subtitle')} />
      <FlatList
        data={courses}
        keyExtractor={(course) => course.id}
        contentContainerStyle={[styles.list, { paddingBottom: clearance }]}
        renderItem={({ item: course }) => (
          <CourseRow
            course={course}
            isSelected={course.id === selectedCourseId}
            onPress={() => openCourse(course.id)}
            onDelete={() => deleteWithUndo(course)}
          />
        )}
        ListEmptyComponent={
          <StateView
            illustration="course"
            message={t('list.empty')}
            action={{
              label: t('list.emptyAction'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
            }}
            style={styles.empty}
          />
        }
        ListFooterComponent={
          hasCourses ? (
            <AppText aria-hidden variant="small" color="textMuted" style={styles.hint}>
              {t('list.swipeHint')}
            </AppText>
          ) : null
        }
      />
      <DiscardChangesSheet {...discardPrompt} />
    </TwoPane>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  empty: { flexGrow: 1 },
  hint: { textAlign: 'center' },
});
