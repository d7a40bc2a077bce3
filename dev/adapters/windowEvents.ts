import type { Unsubscribe } from '@/adapters/types';

export function listenToWindow(type: string, listener: (event: Event) => void): Unsubscribe {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}
