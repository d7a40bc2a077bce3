import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Deferred } from '@/components/Deferred';
import { IconButton } from '@/components/IconButton';
import type { Library } from '@/domain/library';
import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '@/themes';

import { HEADER_HEIGHT } from '../hooks/useDetailScroll';
import { useLibraryText } from '../hooks/useLibraryText';
import { HeaderBar } from './HeaderBar';

const BUTTON_MARGIN = spacing.md;

interface CollapsingHeaderProps {
  library: Library;
  scrollOffset: SharedValue<number>;
  /** Where the content below the hero starts. */
  contentTop: number;
  isPushed: boolean;
  onClose: () => void;
}

/** A lone button over the hero, which becomes a bar with the name and status as the hero leaves. */
export function CollapsingHeader({
  library,
  scrollOffset,
  contentTop,
  isPushed,
  onClose,
}: CollapsingHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useLibraryText();
  const insets = useSafeAreaInsets();
  const height = insets.top + HEADER_HEIGHT;
  const buttonPosition = {
    left: (isPushed ? insets.left : 0) + BUTTON_MARGIN,
    top: insets.top + (HEADER_HEIGHT - MIN_TOUCH_TARGET) / 2,
  };

  return (
    <View style={[styles.header, { height }]}>
      <View style={[styles.buttonSurface, buttonPosition]} />
      <Deferred>
        <HeaderBar
          library={library}
          scrollOffset={scrollOffset}
          collapseOffset={contentTop - height}
          titleLeft={buttonPosition.left + MIN_TOUCH_TARGET + spacing.xs}
        />
      </Deferred>
      <IconButton
        icon={isPushed ? ArrowLeft01Icon : Cancel01Icon}
        label={t(isPushed ? 'common:actions.back' : 'common:actions.close')}
        style={[styles.button, buttonPosition]}
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0, top: 0, zIndex: 1 },
  // Separate from the button, so that the bar covers it as it fades in.
  buttonSurface: {
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    boxShadow: '0 1px 6px rgba(20, 18, 16, 0.2)',
    height: MIN_TOUCH_TARGET,
    position: 'absolute',
    width: MIN_TOUCH_TARGET,
  },
  button: { position: 'absolute' },
}));
