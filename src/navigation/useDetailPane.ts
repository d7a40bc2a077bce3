import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { startTransition, useCallback, useEffect, useEffectEvent, useState } from 'react';

import { usePaneLayout } from '@/hooks/useLayout';

import type { RootParamList } from './routes';

export interface DetailPane<Params> {
  /** What the right pane shows. On a narrow screen, what the pushed screen shows. */
  selection: Params | null;
  openDetail: (params: Params) => void;
  closeDetail: () => void;
}

/**
 * For a tab's screen: opens a detail in the right pane when the window is wide, and as the
 * `routeName` screen otherwise. When the device folds or unfolds, the detail moves between them.
 */
export function useDetailPane<Name extends Exclude<keyof RootParamList, 'Tabs'>>(
  routeName: Name,
): DetailPane<RootParamList[Name]> {
  const navigation = useNavigation();
  const tabRoute = useRoute();
  const { isWide } = usePaneLayout();
  const [selection, setSelection] = useState<RootParamList[Name] | null>(null);

  const openDetail = useCallback(
    (params: RootParamList[Name]) => {
      if (isWide) {
        setSelection(params);
      } else {
        navigation.dispatch(CommonActions.navigate(routeName, params));
        // The pushed screen covers the tab, so the tab's re-render must not delay it.
        startTransition(() => setSelection(params));
      }
    },
    [isWide, navigation, routeName],
  );
  const closeDetail = useCallback(() => setSelection(null), []);

  const moveDetail = useEffectEvent(() => {
    const tabState = navigation.getState();
    if (!selection || tabState?.routes[tabState.index].key !== tabRoute.key) {
      return;
    }
    const rootNavigation = navigation.getParent();
    const pushedRoutes = rootNavigation?.getState()?.routes.slice(1) ?? [];
    if (!isWide && pushedRoutes.length === 0) {
      navigation.dispatch(CommonActions.navigate(routeName, selection));
    } else if (isWide && pushedRoutes.length === 1 && pushedRoutes[0].name === routeName) {
      rootNavigation?.goBack();
    }
  });
  // The device can unfold before a pushed detail's selection has been committed.
  useEffect(() => moveDetail(), [isWide, selection]);

  // On a narrow screen, the tab regains focus when the user leaves the detail.
  const handleFocus = useEffectEvent(() => {
    if (!isWide) {
      closeDetail();
    }
  });
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  return { selection, openDetail, closeDetail };
}
