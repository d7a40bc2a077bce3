import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/themes';

const BULLET = '•';

/** The server states a library's facts as its name followed by bulleted lines. */
function Paragraph({ text }: { text: string }): ReactElement {
  const [firstLine, ...facts] = text.split(`\n${BULLET} `);
  return (
    <View style={styles.paragraph}>
      <AppText variant={facts.length > 0 ? 'bodyStrong' : 'body'}>{firstLine}</AppText>
      {facts.map((fact, index) => (
        <View key={index} style={styles.factRow}>
          <AppText aria-hidden color="primary">
            {BULLET}
          </AppText>
          <AppText style={styles.fact}>{fact}</AppText>
        </View>
      ))}
    </View>
  );
}

export function AnswerText({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.answer}>
      {text.split('\n\n').map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.md },
  paragraph: { gap: spacing.xs },
  factRow: { flexDirection: 'row', gap: spacing.sm },
  fact: { flex: 1 },
});
