import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { useStorageWrite } from '@/hooks/useStorageWrite';
import { type ContactDraft, useContactDraftStore } from '@/stores/contactDraftStore';
import { useDataset } from '@/stores/datasetStore';

interface ContactFormState {
  recipient: string;
  /** The message followed by the app and dataset versions. */
  body: string;
  isMessageMissing: boolean;
  /** Whether the mail composer is open. On iOS, a second call to open it throws. */
  isComposing: boolean;
  isFallbackVisible: boolean;
  updateDraft: (changes: Partial<ContactDraft>) => void;
  closeFallback: () => void;
  sendMessage: () => Promise<void>;
}

export function useContactForm(): ContactFormState {
  const { t } = useTranslation('settings');
  const runWrite = useStorageWrite();
  const { mail } = useAdapters();
  const { version } = useDataset();
  const { topic, message } = useContactDraftStore();
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);
  const [isComposing, setIsComposing] = useState(false);
  const [isFallbackVisible, setIsFallbackVisible] = useState(false);

  const recipient: string = Constants.expoConfig?.extra?.contactEmail ?? '';
  const appVersion = t('about.version', { version: Constants.expoConfig?.version });
  const body = `${message.trim()}\n\n${appVersion} (${version})`;
  const isEmpty = message.trim() === '';

  async function sendMessage(): Promise<void> {
    setWasSubmittedEmpty(isEmpty);
    if (isEmpty) {
      return;
    }
    const subject = t(`contact.topics.${topic}`);
    setIsComposing(true);
    const result = await mail.compose({ recipient, subject, body }).catch(() => 'unavailable');
    setIsComposing(false);
    setIsFallbackVisible(result === 'unavailable');
    if (result === 'sent') {
      runWrite(() => useContactDraftStore.setState({ message: '' }), {
        message: t('contact.sent'),
      });
    }
  }

  return {
    recipient,
    body,
    isMessageMissing: wasSubmittedEmpty && isEmpty,
    isComposing,
    isFallbackVisible,
    updateDraft: (changes) => runWrite(() => useContactDraftStore.setState(changes)),
    closeFallback: () => setIsFallbackVisible(false),
    sendMessage,
  };
}
