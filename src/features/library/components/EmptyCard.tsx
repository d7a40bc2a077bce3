import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StateIllustration } from '@/components/illustrations/StateIllustration';
import type { StateViewProps } from '@/components/StateView';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/themes';

type EmptyCardProps = Pick<StateViewProps, 'illustration' | 'message' | 'action'>;

/** A section's empty or error state. It is lower than StateView, since a screen can have two. */
export function EmptyCard({ illustration, message, action }: EmptyCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <StateIllustration name={illustration} width={90} />
      <View style={styles.content}>
        <AppText aria-live="polite" variant="caption" color="textMuted">
          {message}
        </AppText>
        {action && (
          <Touchable style={styles.action} onPress={() => action.onPress()}>
            <AppText variant="captionStrong" color="primary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  content: { flex: 1 },
  action: { justifyContent: 'center', marginBottom: -spacing.md, marginTop: -spacing.xs },
});
