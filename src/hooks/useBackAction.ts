import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/adapters/context';

/** While `isEnabled`, the Android back action calls `onBack` instead of leaving the screen. */
export function useBackAction(isEnabled: boolean, onBack: () => void): void {
  const { systemUi } = useAdapters();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? systemUi.subscribeToBackAction(() => handleBack()) : undefined),
    [isEnabled, systemUi],
  );
}
