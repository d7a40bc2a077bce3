import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useCardStyles } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { CONTACT_TOPICS, useContactDraftStore } from '@/stores/contactDraftStore';
import { createThemedStyles, getTextStyle, spacing, useTheme } from '@/themes';

import { useContactForm } from '../hooks/useContactForm';
import { MailFallbackSheet } from './MailFallbackSheet';

const MAX_MESSAGE_LENGTH = 2000;

export function ContactForm(): ReactElement {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('settings', { keyPrefix: 'contact' });
  const draft = useContactDraftStore();
  const form = useContactForm();

  return (
    <>
      <AppText color="textMuted">{t('intro')}</AppText>
      <View role="radiogroup" aria-label={t('topic')} style={styles.field}>
        <AppText variant="bodyStrong">{t('topic')}</AppText>
        <View style={styles.topics}>
          {CONTACT_TOPICS.map((topic) => (
            <Chip
              key={topic}
              role="radio"
              label={t(`topics.${topic}`)}
              isSelected={topic === draft.topic}
              onPress={() => form.updateDraft({ topic })}
            />
          ))}
        </View>
      </View>
      <View style={styles.field}>
        <View style={styles.labelRow}>
          <AppText variant="bodyStrong">{t('message')}</AppText>
          <AppText variant="caption" color="textMuted" isTabular>
            {`${draft.message.length}/${MAX_MESSAGE_LENGTH}`}
          </AppText>
        </View>
        <TextInput
          multiline
          aria-label={t('message')}
          maxFontSizeMultiplier={2}
          maxLength={MAX_MESSAGE_LENGTH}
          placeholder={t('placeholder')}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          value={draft.message}
          style={[
            cardStyles.card,
            getTextStyle('body', draft.message || t('placeholder')),
            styles.input,
            form.isMessageMissing && styles.invalidInput,
          ]}
          onChangeText={(message) => form.updateDraft({ message })}
        />
        {form.isMessageMissing && (
          <AppText role="alert" variant="caption" color="statusClosed">
            {t('required')}
          </AppText>
        )}
      </View>
      <Button
        icon={Mail01Icon}
        label={t('send')}
        isLoading={form.isComposing}
        onPress={form.sendMessage}
      />
      <MailFallbackSheet
        isVisible={form.isFallbackVisible}
        recipient={form.recipient}
        body={form.body}
        onClose={form.closeFallback}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  topics: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  labelRow: { alignItems: 'baseline', flexDirection: 'row', justifyContent: 'space-between' },
  input: { color: colors.text, height: 160, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.statusClosed },
}));
