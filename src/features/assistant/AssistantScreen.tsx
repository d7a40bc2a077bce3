import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { ScreenTitle } from '@/components/ScreenTitle';
import { TwoPane } from '@/components/TwoPane';
import { LibraryDetail } from '@/features/library/LibraryDetail';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useFloatingBarClearance } from '@/hooks/useLayout';
import { useDetailPane } from '@/navigation/useDetailPane';
import { useIsOnline } from '@/queries/useIsOnline';
import { useDataset } from '@/stores/datasetStore';
import { spacing } from '@/themes';

import { Composer } from './components/Composer';
import { EdgeFades } from './components/EdgeFades';
import { OfflineNotice } from './components/OfflineNotice';
import { PromptChips } from './components/PromptChips';
import { Thread } from './components/Thread';
import { Welcome } from './components/Welcome';
import { useChat } from './hooks/useChat';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const chat = useChat();
  const { selection, openDetail, closeDetail } = useDetailPane('LibraryDetail');
  const { libraries } = useDataset();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const tabBarClearance = useFloatingBarClearance();
  const isEmpty = chat.rows.length === 0;

  return (
    <TwoPane
      detail={
        selection && (
          <LibraryDetail
            key={`${selection.libraryId}/${selection.date}`}
            {...selection}
            onClose={closeDetail}
          />
        )
      }
      emptyDetail={{
        illustration: 'library',
        title: t('emptyDetail.title'),
        message: t('emptyDetail.message'),
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenTitle
          title={t('common:tabs.assistant')}
          subtitle={isKeyboardVisible ? undefined : t('subtitle', { total: libraries.length })}
        />
        <View style={styles.fill}>
          {isEmpty ? (
            <Welcome onAsk={chat.sendQuestion} />
          ) : (
            <Thread
              chat={chat}
              selectedLibraryId={selection?.libraryId}
              onOpenLibrary={openDetail}
            />
          )}
          <EdgeFades />
        </View>
        <View
          testID="chat-footer"
          style={{ paddingBottom: isKeyboardVisible ? spacing.sm : tabBarClearance }}
        >
          {!isOnline && <OfflineNotice />}
          {isOnline && !isEmpty && !isKeyboardVisible && (
            <PromptChips
              canFollowUp={chat.canFollowUp}
              lastQuestionText={chat.lastQuestionText}
              isDisabled={chat.isAnswering}
              onAsk={chat.sendQuestion}
            />
          )}
          <Composer isAnswering={chat.isAnswering} onSend={chat.sendQuestion} />
        </View>
      </KeyboardAvoidingView>
    </TwoPane>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
