import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/adapters/context';
import { parseShareId } from '@/domain/courseLink';
import { useLaunchStore } from '@/stores/launchStore';

/** Opens a shared course when its link launches the app or arrives while it runs. */
export function useShareLinks(): void {
  const { linking } = useAdapters();
  const navigation = useNavigation();
  const { dismissAll } = useBottomSheetModal();

  const openUrl = useEffectEvent((url: string | null) => {
    const shareId = url && parseShareId(url);
    if (shareId) {
      dismissAll();
      navigation.navigate('SharedCourse', { shareId });
    }
  });

  useEffect(() => {
    // The error boundary mounts navigation again, which must not reopen the launch URL.
    if (!useLaunchStore.getState().hasHandledLaunchUrl) {
      useLaunchStore.setState({ hasHandledLaunchUrl: true });
      void linking.getInitialUrl().then((url) => openUrl(url));
    }
    return linking.subscribe((url) => openUrl(url));
  }, [linking]);
}
