import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, spacing } from '@/themes';

interface NoticeProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A problem with the course, and the action that solves it. */
export function Notice({ message, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.notice, action && styles.noticeWithAction]}>
      <Icon glyph={Alert02Icon} color="statusClosed" />
      <View style={styles.text}>
        <AppText aria-live="polite">{message}</AppText>
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <AppText variant="bodyStrong" color="primary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  noticeWithAction: { paddingBottom: spacing.xs },
  text: { flex: 1 },
  action: { justifyContent: 'center', paddingVertical: spacing.sm },
}));
