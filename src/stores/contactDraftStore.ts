import * as v from 'valibot';

import { createPersistedStore } from './persistedStore';

export const CONTACT_TOPICS = ['correction', 'problem', 'suggestion'] as const;

/** Stored, so that leaving the form or restarting the app loses nothing that was typed. */
export const useContactDraftStore = createPersistedStore({
  key: 'contactDraft',
  schema: v.object({ topic: v.picklist(CONTACT_TOPICS), message: v.string() }),
  initialState: { topic: 'correction', message: '' },
});
