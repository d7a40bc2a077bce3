import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { useCopyText } from '@/hooks/useCopyText';

interface MailFallbackSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  /** Empty in a development build without CONTACT_EMAIL. */
  recipient: string;
  body: string;
}

export function MailFallbackSheet({
  recipient,
  body,
  ...sheetProps
}: MailFallbackSheetProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'contact.fallback' });
  const copyText = useCopyText();

  return (
    <Sheet title={t('title')} {...sheetProps}>
      <AppText color="textMuted">{t('message')}</AppText>
      {recipient !== '' && (
        <AppText variant="lead" selectable>
          {recipient}
        </AppText>
      )}
      <Button
        icon={Copy01Icon}
        label={t('copyMessage')}
        onPress={() => copyText(body, t('copied'))}
      />
      {recipient !== '' && (
        <Button
          variant="secondary"
          label={t('copyAddress')}
          onPress={() => copyText(recipient, t('copied'))}
        />
      )}
    </Sheet>
  );
}
