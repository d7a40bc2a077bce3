import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';

import type { DiscardPrompt } from '../hooks/useLeaveGuard';

export function DiscardChangesSheet(prompt: DiscardPrompt): ReactElement {
  const { t } = useTranslation('courses');
  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      {...prompt}
    />
  );
}
