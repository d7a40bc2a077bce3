import ArrowUpRight01Icon from '@hugeicons/core-free-icons/ArrowUpRight01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { useOpenWebUrl } from '@/hooks/useOpenWebUrl';
import { joinParts } from '@/i18n/formatters';

import { CREDIT_GROUPS } from '../credits';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function CreditList(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'credits' });
  const openWebUrl = useOpenWebUrl();

  return (
    <>
      <AppText color="textMuted">{t('intro')}</AppText>
      {CREDIT_GROUPS.map(({ id, credits }) => (
        <SettingsGroup key={id} title={t(`groups.${id}`)}>
          {credits.map(({ name, publisher, repository, license, url }) => (
            <SettingsRow
              key={name}
              role="link"
              label={name}
              caption={
                joinParts(publisher && t(`publishers.${publisher}`), repository, license) ||
                undefined
              }
              trailingIcon={ArrowUpRight01Icon}
              onPress={() => openWebUrl(url)}
            />
          ))}
        </SettingsGroup>
      ))}
    </>
  );
}
