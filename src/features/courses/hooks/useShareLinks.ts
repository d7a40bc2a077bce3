import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/adapters/context';
import type { LinkingAdapter } from '@/adapters/types';
import { parseShareId } from '@/domain/courseLink';

/** The error boundary mounts navigation again, which must not reopen the launch URL. */
const adaptersWithHandledLaunch = new WeakSet<LinkingAdapter>();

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
    if (!adaptersWithHandledLaunch.has(linking)) {
      adaptersWithHandledLaunch.add(linking);
      void linking.getInitialUrl().then((url) => openUrl(url));
    }
    return linking.subscribe((url) => openUrl(url));
  }, [linking]);
}
