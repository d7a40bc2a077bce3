import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { ChatMessage } from '@/domain/chat';
import { createThemedStyles, radii, spacing } from '@/themes';

interface QuestionBubbleProps {
  question: ChatMessage;
  hasFailed: boolean;
  canRetry: boolean;
  onRetry: (question: ChatMessage) => void;
}

export function QuestionBubble({
  question,
  hasFailed,
  canRetry,
  onRetry,
}: QuestionBubbleProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('assistant');
  const { text, failureReason = 'other' } = question;

  return (
    <View style={styles.container}>
      <View testID="chat-question" style={[styles.bubble, hasFailed && styles.failedBubble]}>
        <AppText color={hasFailed ? 'text' : 'onPrimary'}>{text}</AppText>
      </View>
      {hasFailed && (
        <Touchable disabled={!canRetry} style={styles.retry} onPress={() => onRetry(question)}>
          <View style={styles.retryLine}>
            <Icon glyph={RefreshIcon} size={14} color="statusClosed" strokeWidth={2.2} />
            <AppText variant="captionStrong" color="statusClosed" style={styles.retryText}>
              {t('failed')}
            </AppText>
          </View>
          {failureReason !== 'other' && (
            <AppText variant="small" color="textMuted" style={styles.retryText}>
              {t(`failureReasons.${failureReason}`)}
            </AppText>
          )}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'flex-end', paddingLeft: spacing.xxl, paddingTop: spacing.sm },
  bubble: {
    backgroundColor: colors.primary,
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.primary,
    borderRadius: radii.card,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  failedBubble: { backgroundColor: colors.background, borderColor: colors.statusClosed },
  retry: { alignItems: 'flex-end', gap: 2, maxWidth: '100%', paddingTop: 6 },
  retryLine: { alignItems: 'center', flexDirection: 'row', gap: 6, maxWidth: '100%' },
  retryText: { flexShrink: 1, textAlign: 'right' },
}));
