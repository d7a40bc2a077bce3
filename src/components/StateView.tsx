import type { ComponentProps, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/themes';

import { AppText } from './AppText';
import { Button } from './Button';
import { StateIllustration } from './illustrations/StateIllustration';

export interface StateViewProps {
  illustration: ComponentProps<typeof StateIllustration>['name'];
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  style?: StyleProp<ViewStyle>;
}

/** An empty, offline or error state: an illustration, one sentence and the next action. */
export function StateView({
  illustration,
  title,
  message,
  action,
  style,
}: StateViewProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <StateIllustration name={illustration} />
      {title !== undefined && (
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText aria-live="polite" color="textMuted" style={styles.text}>
        {message}
      </AppText>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
