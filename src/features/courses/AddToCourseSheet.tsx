import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import {
  type Course,
  createLibraryStop,
  getAddStopError,
  getStopCoordinate,
  insertStop,
  MAX_STOP_COUNT,
  sortCourses,
} from '@/domain/course';
import { createDraft } from '@/domain/courseDraft';
import { getTitleError } from '@/domain/courseTitle';
import { getDistanceMeters } from '@/domain/geo';
import type { IsoDate } from '@/domain/koreanTime';
import type { Library } from '@/domain/library';
import { joinParts } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';
import { useToday } from '@/stores/clockStore';
import { putDraft, updateDraft, useCourseStore, useStoredDraft } from '@/stores/courseStore';
import { spacing } from '@/themes';

import { CourseCover } from './components/CourseCover';

interface CourseOptionProps {
  course: Course;
  library: Library;
  onPress: () => void;
}

function CourseOption({ course, library, onPress }: CourseOptionProps): ReactElement {
  const { t } = useTranslation('courses');
  const { formatDistance } = useFormatters();
  const { stops } = useStoredDraft(course.id) ?? course;
  const error = getAddStopError(stops, createLibraryStop(library));
  const lastStop = stops.at(-1);
  const distanceMeters = lastStop ? getDistanceMeters(getStopCoordinate(lastStop), library) : 0;
  const notes = {
    full: t('maxStops', { max: MAX_STOP_COUNT }),
    duplicate: t('addToCourse.duplicate'),
    available: joinParts(
      t('stopCount', { count: stops.length }),
      lastStop && t('addToCourse.distance', { distance: formatDistance(distanceMeters) }),
    ),
  };
  return (
    <Touchable disabled={error === 'full'} style={styles.option} onPress={onPress}>
      <CourseCover course={course} size={52} />
      <View style={styles.optionText}>
        <AppText variant="subheading">{course.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {notes[error ?? 'available']}
        </AppText>
      </View>
    </Touchable>
  );
}

interface AddToCourseSheetProps {
  library: Library;
  /** The date of a new course. */
  date?: IsoDate;
  isVisible: boolean;
  onClose: () => void;
}

/** Opens the editor on a new or a saved course with `library` in it. Nothing is saved yet. */
export function AddToCourseSheet({
  library,
  date,
  isVisible,
  onClose,
}: AddToCourseSheetProps): ReactElement {
  const { t } = useTranslation('courses');
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const courses = sortCourses(
    useCourseStore((state) => state.courses),
    useToday(),
  );
  const stop = createLibraryStop(library);

  function openEditor(courseId: string): void {
    onClose();
    navigation.navigate('CourseEditor', { courseId });
  }

  function startCourse(): void {
    const id = randomUUID();
    const libraryTitle = t('editor.defaultTitle', { name: localize(library.nameI18n) });
    const areaTitle = t('editor.defaultAreaTitle', { name: localize(library.districtI18n) });
    const title = getTitleError(libraryTitle) ? areaTitle : libraryTitle;
    putDraft(createDraft({ id, title, date, stops: [stop] }));
    openEditor(id);
  }

  function joinCourse(courseId: string): void {
    updateDraft(courseId, ({ stops }) => ({ stops: insertStop(stops, stop) }));
    openEditor(courseId);
  }

  return (
    <Sheet isVisible={isVisible} title={t('addToCourse.title')} onClose={onClose}>
      <AppText color="textMuted">{t('addToCourse.description')}</AppText>
      <Button icon={PlusSignIcon} label={t('addToCourse.newCourse')} onPress={startCourse} />
      {courses.length > 0 && (
        <AppText role="heading" variant="captionStrong" color="textMuted" style={styles.heading}>
          {t('addToCourse.existing')}
        </AppText>
      )}
      {courses.map((course) => (
        <CourseOption
          key={course.id}
          course={course}
          library={library}
          onPress={() => joinCourse(course.id)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  option: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  optionText: { flex: 1, gap: 2 },
});
