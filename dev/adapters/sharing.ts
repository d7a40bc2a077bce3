import { captureRef } from 'react-native-view-shot';

import type { SharingAdapter } from '@/adapters/types';

/** Shows the link in a prompt, from where it can be copied, and downloads the image. */
export const sharing: SharingAdapter = {
  shareLink: async ({ title, url }) => {
    window.prompt(title, url);
  },
  shareView: async (view, title) => {
    const anchor = document.createElement('a');
    anchor.href = await captureRef(view, { format: 'png', result: 'data-uri' });
    anchor.download = `${title}.png`;
    anchor.click();
  },
};
