import * as MailComposer from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { MailAdapter } from '../types';

export const mail: MailAdapter = {
  compose: async ({ recipient, subject, body }) => {
    if (!(await MailComposer.isAvailableAsync())) {
      return 'unavailable';
    }
    const { status } = await MailComposer.composeAsync({ recipients: [recipient], subject, body });
    // Android reports `sent` even when the user leaves without sending.
    return Platform.OS === 'ios' && status === 'sent' ? 'sent' : 'unconfirmed';
  },
};
