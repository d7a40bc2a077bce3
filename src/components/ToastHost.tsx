import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useFloatingBarClearance } from '@/hooks/useLayout';
import { hideToast, useToastStore } from '@/stores/toastStore';
import { createThemedStyles, radii, spacing } from '@/themes';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const bottom = useFloatingBarClearance();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  return (
    <View style={[styles.anchor, { bottom }]}>
      <View role="alert" style={styles.toast}>
        <AppText color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="bodyStrong" color="background" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  anchor: {
    alignItems: 'center',
    left: spacing.screen,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.screen,
  },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: radii.card,
    boxShadow: floatingShadow,
    flexDirection: 'row',
    gap: spacing.lg,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
