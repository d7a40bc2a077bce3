import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { SheetUnderlay } from '@/components/SheetUnderlay';
import { AssistantScreen } from '@/features/assistant/AssistantScreen';
import { BookDetailScreen } from '@/features/books/BookDetailScreen';
import { BooksScreen } from '@/features/books/BooksScreen';
import { CourseEditorScreen } from '@/features/courses/CourseEditorScreen';
import { CoursesScreen } from '@/features/courses/CoursesScreen';
import { useShareLinks } from '@/features/courses/hooks/useShareLinks';
import { SharedCourseScreen } from '@/features/courses/SharedCourseScreen';
import { LibraryDetailScreen } from '@/features/library/LibraryDetailScreen';
import { MapScreen } from '@/features/map/MapScreen';
import { SettingsPageScreen } from '@/features/settings/SettingsPageScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { useTheme } from '@/themes';

import type { RootParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<RootParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function Tabs(): ReactElement {
  useShareLinks();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Courses" component={CoursesScreen} />
      <Tab.Screen name="Books" component={BooksScreen} />
      <Tab.Screen name="Assistant" component={AssistantScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: { ...colors, card: colors.surface, notification: colors.primary },
    }),
    [scheme, colors],
  );
}

export function AppNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <BottomSheetModalProvider>
        <SheetUnderlay style={styles.screens}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="LibraryDetail" component={LibraryDetailScreen} />
            <Stack.Screen name="CourseEditor" component={CourseEditorScreen} />
            <Stack.Screen
              name="SharedCourse"
              component={SharedCourseScreen}
              getId={({ params }) => params.shareId}
            />
            <Stack.Screen name="BookDetail" component={BookDetailScreen} />
            <Stack.Screen name="SettingsPage" component={SettingsPageScreen} />
          </Stack.Navigator>
        </SheetUnderlay>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
