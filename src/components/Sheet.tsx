import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { type PropsWithChildren, type ReactElement, useEffect, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackAction } from '@/hooks/useBackAction';
import { registerSheet } from '@/stores/sheetStore';
import { createThemedStyles, radii, spacing } from '@/themes';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetUnderlay } from './SheetUnderlay';

const MAX_SHEET_WIDTH = 560;

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** Called when the user dismisses the sheet. The owner then sets `isVisible` to false. */
  onClose: () => void;
}

/** Replaces the library's background, which has a fixed English accessibility label. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

/** Replaces the library's handle, for the same reason. */
export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** A modal bottom sheet that is as tall as its content, and scrolls when that does not fit. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const sheetId = useId();

  useBackAction(isVisible, onClose);
  useEffect(() => (isVisible ? registerSheet(sheetId) : undefined), [isVisible, sheetId]);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isVisible;
  }, [isVisible]);

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetUnderlay
          sheetId={sheetId}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon={Cancel01Icon}
              label={t('actions.close')}
              color="textMuted"
              style={styles.closeButton}
              onPress={onClose}
            />
          </View>
          {children}
        </SheetUnderlay>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.border,
    borderRadius: radii.pill,
    height: 4,
    marginVertical: spacing.sm,
    width: 36,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  header: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1, paddingTop: spacing.sm },
  closeButton: { marginRight: -spacing.md },
}));
