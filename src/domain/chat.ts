import type { IsoDate } from './koreanTime';

export const MAX_QUESTION_LENGTH = 500;
export const MAX_MESSAGE_COUNT = 100;

export const FAILURE_REASONS = ['offline', 'timeout', 'rateLimited', 'other'] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export interface ChatMessage {
  id: string;
  role: 'user' | 'assistant';
  text: string;
  libraryIds: string[];
  status: 'sending' | 'done' | 'failed';
  createdAt: string;
  /** The day that the hours on an answer's cards refer to. */
  targetDate?: IsoDate;
  failureReason?: FailureReason;
}

/** Counts Unicode code points, as the server does. */
export function getQuestionLength(text: string): number {
  return Array.from(text.trim()).length;
}

export function isValidQuestion(text: string): boolean {
  const length = getQuestionLength(text);
  return length > 0 && length <= MAX_QUESTION_LENGTH;
}

/** Drops the oldest messages, and an answer whose question was dropped. */
export function limitHistory(messages: ChatMessage[]): ChatMessage[] {
  const recentMessages = messages.slice(-MAX_MESSAGE_COUNT);
  return recentMessages[0]?.role === 'assistant' ? recentMessages.slice(1) : recentMessages;
}

/** Returns the answer that a follow-up question narrows: the last one before it with libraries. */
export function findContextAnswer(
  messages: ChatMessage[],
  questionId: string,
): ChatMessage | undefined {
  const questionIndex = messages.findIndex(({ id }) => id === questionId);
  return messages.slice(0, questionIndex).findLast(({ libraryIds }) => libraryIds.length > 0);
}
