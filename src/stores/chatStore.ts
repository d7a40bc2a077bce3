import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import type { AssistantAnswer } from '@/api/assistant';
import { isoDateSchema } from '@/api/fieldSchemas';
import { type ChatMessage, FAILURE_REASONS, type FailureReason, limitHistory } from '@/domain/chat';

import { createPersistedStore } from './persistedStore';

interface ChatState {
  messages: ChatMessage[];
  /** A random id for the server's rate limit, created with the first question. */
  deviceId?: string;
}

const messageSchema = v.object({
  id: v.string(),
  role: v.picklist(['user', 'assistant']),
  text: v.string(),
  libraryIds: v.array(v.string()),
  status: v.picklist(['sending', 'done', 'failed']),
  createdAt: v.string(),
  targetDate: v.optional(isoDateSchema),
  failureReason: v.optional(v.picklist(FAILURE_REASONS)),
});

export const useChatStore = createPersistedStore<ChatState>({
  key: 'chat',
  schema: v.object({ messages: v.array(messageSchema), deviceId: v.optional(v.string()) }),
  initialState: { messages: [] },
});

function createMessage(fields: Omit<ChatMessage, 'id' | 'createdAt'>): ChatMessage {
  return { id: randomUUID(), createdAt: new Date().toISOString(), ...fields };
}

function replaceMessage(id: string, getReplacement: (message: ChatMessage) => ChatMessage[]): void {
  useChatStore.setState(({ messages }) => ({
    messages: limitHistory(
      messages.flatMap((message) => (message.id === id ? getReplacement(message) : message)),
    ),
  }));
}

export function getDeviceId(): string {
  let { deviceId } = useChatStore.getState();
  if (deviceId === undefined) {
    deviceId = randomUUID();
    useChatStore.setState({ deviceId });
  }
  return deviceId;
}

export function addQuestion(text: string): ChatMessage {
  const question = createMessage({ role: 'user', text, libraryIds: [], status: 'sending' });
  useChatStore.setState(({ messages }) => ({ messages: limitHistory([...messages, question]) }));
  return question;
}

/** Inserts the answer directly after its question, unless the chat was cleared in the meantime. */
export function addAnswer(questionId: string, answer: AssistantAnswer): void {
  replaceMessage(questionId, (question) => [
    { ...question, status: 'done', failureReason: undefined },
    createMessage({ role: 'assistant', status: 'done', ...answer }),
  ]);
}

export function markQuestionFailed(questionId: string, failureReason: FailureReason): void {
  replaceMessage(questionId, (question) => [{ ...question, status: 'failed', failureReason }]);
}

/** Keeps the device id, so that clearing the chat does not reset the rate limit. */
export function clearMessages(): void {
  useChatStore.setState({ messages: [] });
}
