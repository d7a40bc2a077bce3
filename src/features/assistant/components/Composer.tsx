import SentIcon from '@hugeicons/core-free-icons/SentIcon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { getQuestionLength, isValidQuestion, MAX_QUESTION_LENGTH } from '@/domain/chat';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  getTextStyle,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useTheme,
} from '@/themes';

const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
  isAnswering: boolean;
  /** Returns whether the question was accepted. */
  onSend: (text: string) => boolean;
}

/** It has no `maxLength`, which would truncate pasted text with no error. */
export function Composer({ isAnswering, onSend }: ComposerProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { t } = useTranslation('assistant');
  const [text, setText] = useState('');

  const length = getQuestionLength(text);
  const isTooLong = length > MAX_QUESTION_LENGTH;
  const canSend = !isAnswering && isValidQuestion(text);

  function sendText(): void {
    if (onSend(text)) {
      setText('');
    }
  }

  return (
    <View style={styles.container}>
      {length > 0 && (
        <View style={styles.lengthRow}>
          {isTooLong && (
            <AppText
              role="alert"
              variant="captionStrong"
              color="statusClosed"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={styles.error}
            >
              {t('composer.tooLong', { limit: MAX_QUESTION_LENGTH })}
            </AppText>
          )}
          <AppText
            aria-label={t('composer.counter', { length, limit: MAX_QUESTION_LENGTH })}
            variant="small"
            color={isTooLong ? 'statusClosed' : 'textMuted'}
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {`${length}/${MAX_QUESTION_LENGTH}`}
          </AppText>
        </View>
      )}
      <View style={[styles.field, isTooLong && styles.invalidField]}>
        <TextInput
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          multiline
          enterKeyHint="send"
          submitBehavior="submit"
          value={text}
          style={[getTextStyle('body', text || t('composer.label')), styles.input]}
          onChangeText={setText}
          onSubmitEditing={sendText}
        />
        <IconButton
          icon={SentIcon}
          label={t('composer.send')}
          color={canSend ? 'onPrimary' : 'primary'}
          disabled={!canSend}
          style={[styles.sendButton, canSend && styles.enabledSendButton]}
          onPress={sendText}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  lengthRow: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
  },
  error: { flex: 1 },
  field: {
    alignItems: 'flex-end',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  invalidField: { borderColor: colors.statusClosed },
  input: {
    color: colors.text,
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    minHeight: MIN_TOUCH_TARGET,
    paddingBottom: 11,
    paddingHorizontal: 0,
    paddingTop: 11,
  },
  sendButton: { borderRadius: radii.sheet - spacing.xs },
  enabledSendButton: { backgroundColor: colors.primary },
}));
