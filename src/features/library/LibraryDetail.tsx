import { type ReactElement, useDeferredValue, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StateView } from '@/components/StateView';
import type { IsoDate } from '@/domain/koreanTime';
import type { Library } from '@/domain/library';
import { useFloatingBarClearance } from '@/hooks/useLayout';
import { useLibrary } from '@/stores/datasetStore';
import { createThemedStyles, MAX_CONTENT_WIDTH, radii, spacing } from '@/themes';

import { AccessSection } from './components/AccessSection';
import { ActionBar } from './components/ActionBar';
import { ClosingSection } from './components/ClosingSection';
import { CollapsingHeader, HEADER_HEIGHT } from './components/CollapsingHeader';
import { DirectionsSheet } from './components/DirectionsSheet';
import { EventsSection } from './components/EventsSection';
import { FacilitiesSection } from './components/FacilitiesSection';
import { Hero } from './components/Hero';
import { HoursSection } from './components/HoursSection';
import { ProgramsSection } from './components/ProgramsSection';
import { StatusCard } from './components/StatusCard';
import { TitleBlock } from './components/TitleBlock';
import { useDirections } from './hooks/useDirections';
import { useLibraryDetail } from './hooks/useLibraryDetail';
import { useLibraryText } from './hooks/useLibraryText';

/** The hero's share of the window's height, and its limits below the status bar. */
const HERO = { heightRatio: 0.31, minHeight: 160, maxHeight: 320 };

interface LibraryDetailProps {
  libraryId: string;
  /** Preselects a day of the date strip. */
  date?: IsoDate;
  /** True on the navigation stack, where it has a back button; in a pane it has a close button. */
  isPushed?: boolean;
  onClose: () => void;
}

type LibraryPageProps = Omit<LibraryDetailProps, 'libraryId'> & { library: Library };

function LibraryPage({ library, date, isPushed = false, onClose }: LibraryPageProps): ReactElement {
  const styles = useStyles();
  const detail = useLibraryDetail(library, date);
  const directions = useDirections();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const bottomClearance = useFloatingBarClearance();
  const isMotionReduced = useReducedMotion();
  // False in the first render, so that the sections below the fold do not delay the first frame.
  const hasLowerSections = useDeferredValue(true, false);

  const scrollRef = useRef<Animated.ScrollView>(null);
  const programsTopRef = useRef(0);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );

  const heroHeight =
    insets.top + clamp(Math.round(windowHeight * HERO.heightRatio), HERO.minHeight, HERO.maxHeight);
  const contentTop = heroHeight - radii.sheet;
  const sideInsets = { paddingLeft: isPushed ? insets.left : 0, paddingRight: insets.right };

  function scrollToPrograms(): void {
    const y = contentTop + programsTopRef.current - insets.top - HEADER_HEIGHT;
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <View testID="library-detail" style={styles.screen}>
      <CollapsingHeader
        library={library}
        scrollOffset={scrollOffset}
        contentTop={contentTop}
        isPushed={isPushed}
        onClose={onClose}
      />
      <Animated.ScrollView
        ref={scrollRef}
        testID="library-scroll"
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        <Hero library={library} height={heroHeight} scrollOffset={scrollOffset} />
        <View style={[styles.sheet, sideInsets, { paddingBottom: bottomClearance + spacing.lg }]}>
          <View style={styles.column}>
            <TitleBlock library={library} />
            <StatusCard library={library} detail={detail} onShowActivities={scrollToPrograms} />
            {hasLowerSections && (
              <>
                <HoursSection library={library} />
                <ClosingSection library={library} />
                <FacilitiesSection library={library} />
                <View
                  onLayout={({ nativeEvent }) => {
                    programsTopRef.current = nativeEvent.layout.y;
                  }}
                >
                  <ProgramsSection library={library} detail={detail} />
                </View>
                <EventsSection detail={detail} onRequestDirections={directions.requestDirections} />
                <AccessSection library={library} />
              </>
            )}
          </View>
        </View>
      </Animated.ScrollView>
      <ActionBar
        library={library}
        date={detail.selectedDate ?? undefined}
        onRequestDirections={directions.requestDirections}
      />
      <DirectionsSheet directions={directions} />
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
