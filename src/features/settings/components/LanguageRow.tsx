import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';
import { LANGUAGE_PREFERENCES } from '@/domain/preferences';
import { useStorageWrite } from '@/hooks/useStorageWrite';
import { setLanguagePreference, usePreferencesStore } from '@/stores/preferencesStore';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  const runWrite = useStorageWrite();
  const preference = usePreferencesStore((state) => state.language);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <SettingsRow
        icon={Globe02Icon}
        label={t('language.title')}
        caption={t(`language.${preference}`)}
        onPress={() => setIsPickerVisible(true)}
      />
      <Sheet
        isVisible={isPickerVisible}
        title={t('language.title')}
        onClose={() => setIsPickerVisible(false)}
      >
        <SettingsGroup>
          {LANGUAGE_PREFERENCES.map((option) => (
            <SettingsRow
              key={option}
              role="radio"
              aria-checked={option === preference}
              hasHaptic
              label={t(`language.${option}`)}
              isHighlighted={option === preference}
              trailingIcon={option === preference ? Tick02Icon : null}
              onPress={() => {
                runWrite(() => setLanguagePreference(option));
                setIsPickerVisible(false);
              }}
            />
          ))}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
