import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useCardStyles } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { StateView } from '@/components/StateView';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/themes';

import { PROMPTS } from '../prompts';

export function Welcome({ onAsk }: { onAsk: (text: string) => void }): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const { card } = useCardStyles();

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <StateView
        illustration="chat"
        title={t('welcome.title')}
        message={t('welcome.message')}
        style={styles.greeting}
      />
      <View style={styles.prompts}>
        {PROMPTS.map(({ key, icon }) => (
          <Touchable key={key} style={[card, styles.prompt]} onPress={() => onAsk(t(key))}>
            <Icon glyph={icon} color="primary" />
            <AppText style={styles.promptText}>{t(key)}</AppText>
          </Touchable>
        ))}
      </View>
      <AppText variant="small" color="textMuted" style={styles.notice}>
        {t('common:hoursNotice')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.screen,
  },
  greeting: { padding: 0, paddingBottom: spacing.xs },
  prompts: { gap: spacing.sm },
  prompt: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: 11 },
  promptText: { flex: 1 },
  notice: { textAlign: 'center' },
});
