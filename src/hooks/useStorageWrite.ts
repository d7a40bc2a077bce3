import { useTranslation } from 'react-i18next';

import { showToast, type Toast } from '@/stores/toastStore';

/**
 * Returns a function that runs a write to a persisted store and returns whether it succeeded. A
 * failure shows a toast: an error that escapes an event handler terminates a release build.
 */
export function useStorageWrite(): (write: () => void, successToast?: Toast) => boolean {
  const { t } = useTranslation();
  return (write, successToast) => {
    try {
      write();
    } catch {
      showToast({ message: t('errors.storage') });
      return false;
    }
    if (successToast) {
      showToast(successToast);
    }
    return true;
  };
}
