import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { IconGlyph } from '@/components/Icon';
import { useStorageWrite } from '@/hooks/useStorageWrite';

import { SettingsRow } from './SettingsRow';

interface ClearDataRowProps {
  kind: 'chat' | 'courses';
  icon: IconGlyph;
  itemCount: number;
  onClear: () => void;
}

export function ClearDataRow({ kind, icon, itemCount, onClear }: ClearDataRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const runWrite = useStorageWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SettingsRow
        icon={icon}
        label={t(`${kind}.label`)}
        caption={t(`${kind}.count`, { count: itemCount })}
        trailingIcon={null}
        disabled={itemCount === 0}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`${kind}.question`)}
        message={t(`${kind}.warning`)}
        confirmLabel={t(`${kind}.confirm`)}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          runWrite(onClear, { message: t(`${kind}.done`) });
        }}
      />
    </>
  );
}
