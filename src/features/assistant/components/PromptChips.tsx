import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { spacing } from '@/themes';

import { FOLLOW_UP_KEYS, PROMPTS } from '../prompts';

interface PromptChipsProps {
  canFollowUp: boolean;
  isDisabled: boolean;
  onAsk: (text: string) => void;
}

export function PromptChips({ canFollowUp, isDisabled, onAsk }: PromptChipsProps): ReactElement {
  const { t } = useTranslation('assistant');
  const keys = [...(canFollowUp ? FOLLOW_UP_KEYS : []), ...PROMPTS.map(({ key }) => key)];

  return (
    <ScrollView
      // Remounting returns the row to its start when the suggestions change.
      key={keys[0]}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {keys.map((key) => (
        <Chip key={key} label={t(key)} disabled={isDisabled} onPress={() => onAsk(t(key))} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginTop: spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
