import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingAdapter } from '../types';

export const sharing: SharingAdapter = {
  // Android ignores the `url` field, so the link travels in `message` on both platforms.
  shareLink: async ({ title, url }) => {
    await Share.share({ title, message: `${title}\n${url}` });
  },
  shareView: async (view, title) => {
    const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // react-native-view-shot returns a bare path on iOS and a file URL on Android.
    const fileUrl = path.startsWith('file://') ? path : `file://${path}`;
    await Sharing.shareAsync(fileUrl, {
      dialogTitle: title,
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  },
};
