import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Deferred } from '@/components/Deferred';
import { StateView } from '@/components/StateView';
import type { IsoDate } from '@/domain/koreanTime';
import type { Library } from '@/domain/library';
import { useFloatingBarClearance } from '@/hooks/useLayout';
import { useLibrary } from '@/stores/datasetStore';
import { createThemedStyles, MAX_CONTENT_WIDTH, radii, spacing } from '@/themes';

import { ActionBar } from './components/ActionBar';
import { CollapsingHeader } from './components/CollapsingHeader';
import { DirectionsSheet } from './components/DirectionsSheet';
import { Hero } from './components/Hero';
import { LowerSections } from './components/LowerSections';
import { StatusCard } from './components/StatusCard';
import { TitleBlock } from './components/TitleBlock';
import { useDateSelection } from './hooks/useDateSelection';
import { useDetailScroll } from './hooks/useDetailScroll';
import { useDirections } from './hooks/useDirections';
import { useLibraryText } from './hooks/useLibraryText';

interface LibraryDetailProps {
  libraryId: string;
  /** Preselects a day of the date strip. */
  date?: IsoDate;
  /** True on the navigation stack, where it has a back button; in a pane it has a close button. */
  isPushed?: boolean;
  onClose: () => void;
}

type LibraryPageProps = Omit<LibraryDetailProps, 'libraryId'> & { library: Library };

/**
 * When pushed, the first frame has the name and today's status, and the rest mounts while the screen
 * slides in. A pane does not slide, so its first frame has the whole first screenful.
 */
function LibraryPage({ library, date, isPushed = false, onClose }: LibraryPageProps): ReactElement {
  const styles = useStyles();
  const dateSelection = useDateSelection(date);
  const { selectedDate } = dateSelection;
  const directions = useDirections();
  const insets = useSafeAreaInsets();
  const bottomClearance = useFloatingBarClearance();
  const { scrollRef, scrollOffset, ...scroll } = useDetailScroll();
  const sideInsets = { paddingLeft: isPushed ? insets.left : 0, paddingRight: insets.right };

  // Choosing a date adds its hours below the strip, where the action bar may cover them.
  const hasChosenDate = selectedDate !== null && selectedDate !== date;
  const revealStatusCard = useEffectEvent(scroll.revealStatusCard);
  useEffect(() => {
    if (hasChosenDate) {
      revealStatusCard();
    }
  }, [hasChosenDate]);

  return (
    <View testID="library-detail" style={styles.screen}>
      <CollapsingHeader
        library={library}
        scrollOffset={scrollOffset}
        contentTop={scroll.contentTop}
        isPushed={isPushed}
        onClose={onClose}
      />
      <Animated.ScrollView
        ref={scrollRef}
        testID="library-scroll"
        scrollEventThrottle={16}
        onScroll={scroll.handleScroll}
      >
        <View style={[styles.hero, { height: scroll.heroHeight }]}>
          <Deferred isEnabled={isPushed}>
            <Hero library={library} height={scroll.heroHeight} scrollOffset={scrollOffset} />
          </Deferred>
        </View>
        <View style={[styles.sheet, sideInsets, { paddingBottom: bottomClearance + spacing.lg }]}>
          <View style={styles.column}>
            <TitleBlock library={library} />
            <View onLayout={scroll.handleStatusCardLayout}>
              <StatusCard
                library={library}
                dateSelection={dateSelection}
                isStaged={isPushed}
                onShowActivities={scroll.scrollToPrograms}
              />
            </View>
            {/* Deferred twice, so that the rest of the first screenful comes before it. */}
            <Deferred isEnabled={isPushed}>
              <Deferred>
                <LowerSections
                  library={library}
                  dateSelection={dateSelection}
                  onProgramsLayout={scroll.handleProgramsLayout}
                  onRequestDirections={directions.requestDirections}
                />
              </Deferred>
            </Deferred>
          </View>
        </View>
      </Animated.ScrollView>
      <Deferred isEnabled={isPushed}>
        <ActionBar
          library={library}
          date={selectedDate ?? undefined}
          onRequestDirections={directions.requestDirections}
        />
        <DirectionsSheet directions={directions} />
      </Deferred>
    </View>
  );
}

/** Fills its parent, which is the stack screen or the right pane of a wide layout. */
export function LibraryDetail({ libraryId, ...pageProps }: LibraryDetailProps): ReactElement {
  const styles = useStyles();
  const { t } = useLibraryText();
  const library = useLibrary(libraryId);

  return library ? (
    <LibraryPage key={`${libraryId} ${pageProps.date}`} library={library} {...pageProps} />
  ) : (
    <StateView
      illustration="library"
      message={t('missing.message')}
      action={{ label: t('common:actions.back'), onPress: pageProps.onClose }}
      style={styles.screen}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  hero: { backgroundColor: colors.surfaceMuted },
  sheet: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    marginTop: -radii.sheet,
  },
  column: {
    maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.screen,
    width: '100%',
  },
}));
