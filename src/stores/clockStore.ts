import { AppState } from 'react-native';
import { create } from 'zustand';

import type { Unsubscribe } from '@/adapters/types';
import { getKoreanDate, type IsoDate, MILLISECONDS_PER_MINUTE } from '@/domain/koreanTime';

/** Select a value derived from `now`, so that a tick re-renders only what changed. */
export const useClockStore = create<{ now: Date }>(() => ({ now: new Date() }));

/** Returns today's date in Korea. */
export function useToday(): IsoDate {
  return useClockStore(({ now }) => getKoreanDate(now));
}

/** Ticks at the start of every minute, and when the app returns to the foreground. */
export function startClock(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateTime(): void {
    const now = new Date();
    useClockStore.setState({ now });
    clearTimeout(timer);
    timer = setTimeout(
      updateTime,
      MILLISECONDS_PER_MINUTE - (now.getTime() % MILLISECONDS_PER_MINUTE),
    );
  }

  updateTime();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      updateTime();
    }
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
