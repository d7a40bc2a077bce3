import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorKind } from '@/api/client';
import { BackButton } from '@/components/BackButton';
import { RequestErrorView } from '@/components/RequestErrorView';
import { StateView } from '@/components/StateView';
import type { RootScreenProps } from '@/navigation/routes';
import { useSharedCourse } from '@/queries/useSharedCourse';
import { createThemedStyles, spacing } from '@/themes';

import { CourseSkeleton } from './components/CourseSkeleton';
import { SharedCourseView } from './components/SharedCourseView';
import { useCourseActions } from './hooks/useCourseActions';
import { useReturnToTabs } from './hooks/useReturnToTabs';

export function SharedCourseScreen({
  navigation,
  route,
}: RootScreenProps<'SharedCourse'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('courses');
  const insets = useSafeAreaInsets();
  const { saveWithToast } = useCourseActions();
  const returnToTabs = useReturnToTabs();
  const { data: content, error, isError, refetch } = useSharedCourse(route.params.shareId);
  const isExpired = isError && getErrorKind(error) === 'notFound';
  // One id for the screen's lifetime, so that a double tap saves one copy.
  const [copyId] = useState(() => randomUUID());

  if (content && !isExpired) {
    return (
      <SharedCourseView
        content={content}
        onClose={navigation.goBack}
        onSaveCopy={() => {
          if (saveWithToast(copyId, content)) {
            returnToTabs({ screen: 'Courses', params: { savedCourseId: copyId } });
          }
        }}
      />
    );
  }
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top + spacing.md, paddingLeft: insets.left }]}
    >
      {!isError && <CourseSkeleton />}
      <BackButton isFloating style={styles.backButton} onPress={navigation.goBack} />
      {isError && (
        <ScrollView contentContainerStyle={styles.content}>
          {isExpired ? (
            <StateView
              illustration="expired"
              title={t('shared.expiredTitle')}
              message={t('shared.expiredMessage')}
              action={{
                label: t('list.emptyAction'),
                onPress: () => returnToTabs({ screen: 'Map' }),
              }}
              style={styles.state}
            />
          ) : (
            <RequestErrorView error={error} style={styles.state} onRetry={refetch} />
          )}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  backButton: { alignSelf: 'flex-start', marginLeft: spacing.lg },
  content: { flexGrow: 1 },
  state: { flexGrow: 1, paddingBottom: 80 },
}));
