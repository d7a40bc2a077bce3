import * as v from 'valibot';

import { createPersistedStore } from './persistedStore';

export const CONTACT_TOPICS = ['correction', 'problem', 'suggestion'] as const;

export interface ContactDraft {
  topic: (typeof CONTACT_TOPICS)[number];
  message: string;
}

/** Stored, so that leaving the form or restarting the app loses nothing that was typed. */
export const useContactDraftStore = createPersistedStore<ContactDraft>({
  key: 'contactDraft',
  schema: v.object({ topic: v.picklist(CONTACT_TOPICS), message: v.string() }),
  initialState: { topic: 'correction', message: '' },
});
