import * as v from 'valibot';

import { requestJson } from './client';
import { isoDateSchema } from './fieldSchemas';
import type { components } from './schema.generated';

export type AssistantRequest = components['schemas']['AssistantRequest'];
export type AssistantAnswer = components['schemas']['AssistantAnswer'];

const ANSWER_TIMEOUT_MS = 30_000;

const answerSchema: v.GenericSchema<unknown, AssistantAnswer> = v.object({
  text: v.string(),
  libraryIds: v.array(v.string()),
  targetDate: v.optional(isoDateSchema),
});

export function askAssistant(request: AssistantRequest): Promise<AssistantAnswer> {
  return requestJson(answerSchema, {
    method: 'POST',
    url: '/assistant',
    data: request,
    timeout: ANSWER_TIMEOUT_MS,
  });
}
