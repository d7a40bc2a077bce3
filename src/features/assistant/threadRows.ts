import type { ChatMessage } from '@/domain/chat';
import type { Coordinate } from '@/domain/geo';
import type { IsoDate } from '@/domain/koreanTime';
import type { Library } from '@/domain/library';
import { findLibrariesByIds } from '@/domain/libraryFilters';

const COLLAPSED_CARD_COUNT = 5;

/** An answer is several rows, so that the list can virtualize one with a hundred cards. */
export type ThreadRow = { key: string } & (
  | { type: 'question'; message: ChatMessage; hasFailed: boolean }
  | { type: 'typing' }
  | { type: 'answer'; text: string }
  | { type: 'card'; library: Library; distanceMeters: number; date?: IsoDate }
  | { type: 'toggle'; answerId: string; libraryCount: number; isExpanded: boolean }
);

interface ThreadState {
  messages: ChatMessage[];
  pendingQuestionId: string | undefined;
  expandedAnswerIds: string[];
  libraries: Library[];
  origin: Coordinate;
}

function buildQuestionRows(message: ChatMessage, state: ThreadState): ThreadRow[] {
  const isPending = message.id === state.pendingQuestionId;
  // A stored "sending" status without a request in flight means that a restart interrupted it.
  const hasFailed = message.status !== 'done' && !isPending;
  const row: ThreadRow = { key: message.id, type: 'question', message, hasFailed };
  return isPending ? [row, { key: `${message.id}/typing`, type: 'typing' }] : [row];
}

function buildAnswerRows(answer: ChatMessage, state: ThreadState): ThreadRow[] {
  const entries = findLibrariesByIds(state.libraries, answer.libraryIds, state.origin);
  const isExpanded = state.expandedAnswerIds.includes(answer.id);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_CARD_COUNT);
  const rows: ThreadRow[] = [{ key: answer.id, type: 'answer', text: answer.text }];

  for (const { item, distanceMeters } of visibleEntries) {
    const key = `${answer.id}/${item.id}`;
    rows.push({ key, type: 'card', library: item, distanceMeters, date: answer.targetDate });
  }
  if (entries.length > COLLAPSED_CARD_COUNT) {
    rows.push({
      // A new key keeps the list from following this row to the end of the expanded cards.
      key: `${answer.id}/${isExpanded ? 'collapse' : 'expand'}`,
      type: 'toggle',
      answerId: answer.id,
      libraryCount: entries.length,
      isExpanded,
    });
  }
  return rows;
}

export function buildThreadRows(state: ThreadState): ThreadRow[] {
  return state.messages.flatMap((message) =>
    message.role === 'user' ? buildQuestionRows(message, state) : buildAnswerRows(message, state),
  );
}
