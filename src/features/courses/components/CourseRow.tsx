import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Course } from '@/domain/course';
import { getStoredLegs } from '@/domain/courseLegs';
import { useFormatters } from '@/i18n/useFormatters';
import { useHasUnsavedChanges } from '@/stores/courseStore';
import { createThemedStyles, radii, spacing } from '@/themes';

import { useCourseFormatters } from '../hooks/useCourseFormatters';
import { CourseCover } from './CourseCover';

const DELETE_THRESHOLD = 110;

function DeleteBackground(): ReactElement {
  const { t } = useTranslation('courses');
  return (
    <View aria-hidden style={useStyles().deleteBackground}>
      <Icon glyph={Delete02Icon} color="onPrimary" />
      <AppText variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={1}>
        {t('delete')}
      </AppText>
    </View>
  );
}

interface CourseRowProps {
  course: Course;
  isSelected: boolean;
  onPress: () => void;
  /** Returns whether the course was deleted. */
  onDelete: () => boolean;
}

/** Screen readers get a Delete action, and the editor has a Delete button, in place of the swipe. */
export function CourseRow({ course, isSelected, onPress, onDelete }: CourseRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('courses');
  const { formatDate } = useFormatters();
  const { formatStopName, formatSummary } = useCourseFormatters();
  const hasUnsavedChanges = useHasUnsavedChanges(course.id);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);

  function handleSwipeOpen(): void {
    if (!onDelete()) {
      swipeableRef.current?.close();
    }
  }

  function handlePress(): void {
    // Releasing a swipe also ends a press on the card.
    if (!isSwipingRef.current) {
      onPress();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.swipeable}
      childrenContainerStyle={styles.cardBacking}
      renderRightActions={() => <DeleteBackground />}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={handleSwipeOpen}
    >
      <Touchable
        testID="course-row"
        aria-selected={isSelected}
        accessibilityActions={[{ name: 'delete', label: t('deleteCourse') }]}
        style={[styles.card, isSelected && styles.selectedCard]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') {
            onDelete();
          }
        }}
        onPress={handlePress}
      >
        <CourseCover course={course} size={84} />
        <View style={styles.text}>
          {course.date && (
            <AppText variant="captionStrong" color="primary">
              {formatDate(course.date)}
            </AppText>
          )}
          <AppText variant="subheading">{course.title}</AppText>
          <AppText variant="caption" color="textMuted" isTabular>
            {formatSummary(course.stops, getStoredLegs(course.stops))}
          </AppText>
          {hasUnsavedChanges ? (
            <AppText variant="smallStrong" color="statusUnknown">
              {t('list.unsaved')}
            </AppText>
          ) : (
            <AppText variant="small" color="textMuted" numberOfLines={1}>
              {course.stops.map(formatStopName).join(' → ')}
            </AppText>
          )}
        </View>
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  swipeable: { borderRadius: radii.card },
  // Opaque, because a pressed card is translucent.
  cardBacking: { backgroundColor: colors.background, borderRadius: radii.card },
  card: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  selectedCard: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  text: { flex: 1, gap: 2 },
  deleteBackground: {
    alignItems: 'center',
    backgroundColor: colors.statusClosed,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'flex-end',
    paddingRight: spacing.xl,
  },
}));
