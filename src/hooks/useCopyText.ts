import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toastStore';

/** Returns a function that copies `text` to the clipboard and shows the outcome in a toast. */
export function useCopyText(): (text: string, successMessage: string) => Promise<void> {
  const { t } = useTranslation();
  return async (text, successMessage) => {
    const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
    showToast({ message: isCopied ? successMessage : t('errors.copy') });
  };
}
