import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import { isWebUrl } from '@/domain/webUrl';
import { showToast } from '@/stores/toastStore';

/** Returns a function that opens an http or https URL, and shows a toast when it cannot. */
export function useOpenWebUrl(): (url: string) => void {
  const { linking } = useAdapters();
  const { t } = useTranslation();
  const showFailure = (): void => showToast({ message: t('errors.openLink') });

  return (url) => {
    if (isWebUrl(url)) {
      linking.openUrl(url).catch(showFailure);
    } else {
      showFailure();
    }
  };
}
