import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { spacing } from '@/themes';

import { FOLLOW_UP_KEYS, PROMPTS } from '../prompts';

interface PromptChipsProps {
  canFollowUp: boolean;
  /** The last question, which is not suggested again. */
  lastQuestionText: string | undefined;
  isDisabled: boolean;
  onAsk: (text: string) => void;
}

export function PromptChips({
  canFollowUp,
  lastQuestionText,
  isDisabled,
  onAsk,
}: PromptChipsProps): ReactElement {
  const { t } = useTranslation('assistant');
  const keys = [...(canFollowUp ? FOLLOW_UP_KEYS : []), ...PROMPTS.map(({ key }) => key)];
  const prompts = keys.map((key) => t(key)).filter((prompt) => prompt !== lastQuestionText);

  return (
    <ScrollView
      // Remounting returns the row to its start when the suggestions change.
      key={prompts[0]}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {prompts.map((prompt) => (
        <Chip key={prompt} label={prompt} disabled={isDisabled} onPress={() => onAsk(prompt)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginTop: spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
