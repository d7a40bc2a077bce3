import BubbleChatIcon from '@hugeicons/core-free-icons/BubbleChatIcon';
import LicenseIcon from '@hugeicons/core-free-icons/LicenseIcon';
import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import Route01Icon from '@hugeicons/core-free-icons/Route01Icon';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScreenTitle } from '@/components/ScreenTitle';
import { TwoPane } from '@/components/TwoPane';
import { useFloatingBarClearance } from '@/hooks/useLayout';
import { useDetailPane } from '@/navigation/useDetailPane';
import { clearMessages, useChatStore } from '@/stores/chatStore';
import { clearCourses, useCourseStore } from '@/stores/courseStore';
import { spacing } from '@/themes';

import { ClearDataRow } from './components/ClearDataRow';
import { DataVersionRow } from './components/DataVersionRow';
import { LanguageRow } from './components/LanguageRow';
import { SettingsGroup } from './components/SettingsGroup';
import { SettingsRow } from './components/SettingsRow';
import { ThemeRow } from './components/ThemeRow';
import { SettingsPage } from './SettingsPage';

const PAGES = [
  { page: 'contact', icon: Mail01Icon },
  { page: 'credits', icon: LicenseIcon },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { selection, openDetail, closeDetail } = useDetailPane('SettingsPage');
  const messageCount = useChatStore((state) => state.messages.length);
  const courseCount = useCourseStore((state) => state.courses.length);
  const paddingBottom = useFloatingBarClearance();

  return (
    <TwoPane
      detail={
        selection && <SettingsPage key={selection.page} {...selection} onClose={closeDetail} />
      }
      emptyDetail={{ illustration: 'library', title: t('about.title'), message: t('emptyPane') }}
    >
      <ScreenTitle title={t('title')} subtitle={t('subtitle')} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <SettingsGroup title={t('display.title')}>
          <LanguageRow />
          <ThemeRow />
        </SettingsGroup>
        <SettingsGroup title={t('data.title')}>
          <DataVersionRow />
          <ClearDataRow
            kind="chat"
            icon={BubbleChatIcon}
            itemCount={messageCount}
            onClear={clearMessages}
          />
          <ClearDataRow
            kind="courses"
            icon={Route01Icon}
            itemCount={courseCount}
            onClear={clearCourses}
          />
        </SettingsGroup>
        <SettingsGroup title={t('about.title')}>
          {PAGES.map(({ page, icon }) => (
            <SettingsRow
              key={page}
              icon={icon}
              label={t(`${page}.title`)}
              isHighlighted={selection?.page === page}
              onPress={() => openDetail({ page })}
            />
          ))}
        </SettingsGroup>
        <AppText variant="caption" color="textMuted" style={styles.version}>
          {t('about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollView>
    </TwoPane>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  version: { textAlign: 'center' },
});
