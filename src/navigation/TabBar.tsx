import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import BubbleChatIcon from '@hugeicons/core-free-icons/BubbleChatIcon';
import MapsIcon from '@hugeicons/core-free-icons/MapsIcon';
import Route01Icon from '@hugeicons/core-free-icons/Route01Icon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FloatingBar } from '@/components/FloatingBar';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { usePaneLayout } from '@/hooks/useLayout';
import { createThemedStyles, radii } from '@/themes';

import type { TabParamList } from './routes';

const TABS = {
  Map: { icon: MapsIcon, labelKey: 'tabs.map' },
  Courses: { icon: Route01Icon, labelKey: 'tabs.courses' },
  Books: { icon: BookOpen01Icon, labelKey: 'tabs.books' },
  Assistant: { icon: BubbleChatIcon, labelKey: 'tabs.assistant' },
  Settings: { icon: Settings01Icon, labelKey: 'tabs.settings' },
} as const satisfies Record<keyof TabParamList, unknown>;

/** React Native gives the tab role no VoiceOver trait, so a tab would be read as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Floats over the list pane, and hides while the keyboard is open. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { listPaneWidth } = usePaneLayout();

  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <View style={[styles.listPane, { width: listPaneWidth }]}>
      <FloatingBar role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              hasHaptic
              style={[styles.tab, isSelected && styles.selectedTab]}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name);
              }}
            >
              <Icon glyph={icon} color={color} strokeWidth={isSelected ? 2 : 1.6} />
              <AppText
                variant={isSelected ? 'smallStrong' : 'small'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </FloatingBar>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Full height, because Android delivers no touches outside a parent's bounds.
  listPane: { bottom: 0, left: 0, pointerEvents: 'box-none', position: 'absolute', top: 0 },
  bar: { gap: 0, padding: 5 },
  tab: {
    alignItems: 'center',
    borderRadius: radii.card,
    flex: 1,
    gap: 2,
    justifyContent: 'center',
  },
  selectedTab: { backgroundColor: colors.primaryTint },
}));
