import * as MailComposer from 'expo-mail-composer';

import type { MailAdapter } from '../types';

export const mail: MailAdapter = {
  compose: async ({ recipient, subject, body }) => {
    if (!(await MailComposer.isAvailableAsync())) {
      return 'unavailable';
    }
    const { status } = await MailComposer.composeAsync({ recipients: [recipient], subject, body });
    return status === MailComposer.MailComposerStatus.SENT ? 'sent' : 'cancelled';
  },
};
