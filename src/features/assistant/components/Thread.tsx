import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import type { RootParamList } from '@/navigation/routes';
import { spacing } from '@/themes';

import type { Chat } from '../hooks/useChat';
import type { ThreadRow } from '../threadRows';
import { AnswerCard } from './AnswerCard';
import { AnswerText } from './AnswerText';
import { QuestionBubble } from './QuestionBubble';
import { TypingIndicator } from './TypingIndicator';

interface ThreadProps {
  chat: Chat;
  selectedLibraryId: string | undefined;
  onOpenLibrary: (params: RootParamList['LibraryDetail']) => void;
}

export function Thread({ chat, selectedLibraryId, onOpenLibrary }: ThreadProps): ReactElement {
  const { rows, anchorKey, isAnswering } = chat;
  const { t } = useTranslation('assistant');
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [initialIndex] = useState(() => rows.findLastIndex(({ type }) => type === 'question'));

  // The question goes to the top, so that a long answer is read from its first line.
  const scrollToAnchor = useEffectEvent(() => {
    const index = rows.findIndex(({ key }) => key === anchorKey);
    if (index >= 0) {
      void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
    }
  });
  useEffect(() => scrollToAnchor(), [anchorKey, isAnswering]);

  function renderRow(row: ThreadRow): ReactElement {
    switch (row.type) {
      case 'question':
        return (
          <QuestionBubble
            question={row.message}
            hasFailed={row.hasFailed}
            canRetry={!isAnswering}
            onRetry={chat.retryQuestion}
          />
        );
      case 'typing':
        return <TypingIndicator />;
      case 'answer':
        return <AnswerText text={row.text} />;
      case 'card':
        return (
          <AnswerCard
            library={row.library}
            distanceMeters={row.distanceMeters}
            date={row.date}
            isSelected={row.library.id === selectedLibraryId}
            onOpen={onOpenLibrary}
          />
        );
      case 'toggle':
        return (
          <Button
            variant="secondary"
            label={row.isExpanded ? t('showFewer') : t('showAll', { total: row.libraryCount })}
            icon={row.isExpanded ? ArrowUp01Icon : ArrowDown01Icon}
            aria-expanded={row.isExpanded}
            onPress={() => chat.toggleAnswer(row.answerId)}
          />
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      testID="chat-thread"
      data={rows}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.lg, paddingHorizontal: spacing.screen },
});
