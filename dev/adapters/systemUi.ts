import type { SystemUiAdapter } from '@/adapters/types';

const backListeners: (() => void)[] = [];

// Escape stands in for the Android back action, which goes to the newest listener.
window.addEventListener('keydown', (event) => event.key === 'Escape' && backListeners.at(-1)?.(), {
  capture: true,
});

export const systemUi: SystemUiAdapter = {
  applyTheme: (_preference, backgroundColor) => {
    document.body.style.backgroundColor = backgroundColor;
  },
  hideSplashScreen: () => {
    document.body.dataset.ready = 'true';
  },
  subscribeToBackAction: (listener) => {
    backListeners.push(listener);
    return () => backListeners.splice(backListeners.indexOf(listener), 1);
  },
};
