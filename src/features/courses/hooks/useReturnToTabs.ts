import { type NavigatorScreenParams, StackActions, useNavigation } from '@react-navigation/native';

import type { TabParamList } from '@/navigation/routes';

/** Returns a function that leaves the current screen for a tab, unless an editor is below it. */
export function useReturnToTabs(): (tab: NavigatorScreenParams<TabParamList>) => void {
  const navigation = useNavigation();
  return (tab) => {
    const routesBelow = navigation.getState()?.routes.slice(0, -1) ?? [];
    // Popping an editor below would drop its unsaved changes without asking.
    if (routesBelow.some((route) => route.name === 'CourseEditor')) {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.popTo('Tabs', tab));
    }
  };
}
