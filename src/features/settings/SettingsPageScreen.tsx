import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/navigation/routes';

import { SettingsPage } from './SettingsPage';

export function SettingsPageScreen({
  route,
  navigation,
}: RootScreenProps<'SettingsPage'>): ReactElement {
  return <SettingsPage {...route.params} isPushed onClose={navigation.goBack} />;
}
