import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance, BackHandler } from 'react-native';

import type { SystemUiAdapter } from '../types';

// The splash screen stays until the stored theme and the fonts are applied.
void SplashScreen.preventAutoHideAsync();

export const systemUi: SystemUiAdapter = {
  applyTheme: (preference, backgroundColor) => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    void SystemUI.setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: () => SplashScreen.hide(),
  subscribeToBackAction: (listener) => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
