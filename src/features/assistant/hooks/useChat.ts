import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { askAssistant, type AssistantRequest } from '@/api/assistant';
import { ApiError } from '@/api/client';
import {
  type ChatMessage,
  FAILURE_REASONS,
  type FailureReason,
  findContextAnswer,
  isValidQuestion,
} from '@/domain/chat';
import { findLibrariesByIds } from '@/domain/libraryFilters';
import { useFormatters } from '@/i18n/useFormatters';
import {
  addAnswer,
  addQuestion,
  getDeviceId,
  markQuestionFailed,
  useChatStore,
} from '@/stores/chatStore';
import { useToday } from '@/stores/clockStore';
import { useDataset } from '@/stores/datasetStore';
import { useOrigin } from '@/stores/originStore';
import { showToast } from '@/stores/toastStore';

import { buildThreadRows, type ThreadRow } from '../threadRows';

export interface Chat {
  rows: ThreadRow[];
  /** The key of the row that the thread keeps in view. */
  anchorKey: string | undefined;
  isAnswering: boolean;
  /** Whether the last answer has several libraries to narrow down. */
  canFollowUp: boolean;
  lastQuestionText: string | undefined;
  /** Returns false when the question was not added, so that the caller keeps its text. */
  sendQuestion: (text: string) => boolean;
  retryQuestion: (question: ChatMessage) => void;
  toggleAnswer: (answerId: string) => void;
}

function getFailureReason({ kind }: ApiError): FailureReason {
  return FAILURE_REASONS.find((reason) => reason === kind) ?? 'other';
}

export function useChat(): Chat {
  const { t } = useTranslation('assistant');
  const { language } = useFormatters();
  const { libraries } = useDataset();
  const origin = useOrigin();
  const today = useToday();
  const messages = useChatStore((state) => state.messages);
  const [pendingQuestionId, setPendingQuestionId] = useState<string>();
  const [expandedAnswerIds, setExpandedAnswerIds] = useState<string[]>([]);
  const [anchorKey, setAnchorKey] = useState<string>();

  const isAnswering = messages.some(({ id }) => id === pendingQuestionId);
  const rows = useMemo(
    () => buildThreadRows({ messages, pendingQuestionId, expandedAnswerIds, libraries, origin }),
    [messages, pendingQuestionId, expandedAnswerIds, libraries, origin],
  );

  function buildRequest(question: ChatMessage): AssistantRequest {
    const context = findContextAnswer(useChatStore.getState().messages, question.id);
    const contextDate = context?.targetDate;
    return {
      text: question.text,
      language,
      date: today,
      deviceId: getDeviceId(),
      // In the order shown, so that "the second one" means the second card.
      contextLibraryIds:
        context &&
        findLibrariesByIds(libraries, context.libraryIds, origin).map(({ item }) => item.id),
      contextTargetDate: contextDate && contextDate >= today ? contextDate : undefined,
    };
  }

  async function requestAnswer(question: ChatMessage): Promise<void> {
    try {
      const answer = await askAssistant(buildRequest(question));
      addAnswer(question.id, answer);
      AccessibilityInfo.announceForAccessibility(answer.text);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      markQuestionFailed(question.id, getFailureReason(error));
      AccessibilityInfo.announceForAccessibility(t('failed'));
    }
  }

  function showSaveFailure(): void {
    showToast({ message: t('saveFailed') });
  }

  function startRequest(question: ChatMessage): void {
    setPendingQuestionId(question.id);
    setAnchorKey(question.id);
    requestAnswer(question)
      .catch(showSaveFailure)
      // After the chat is cleared, a newer question may be pending.
      .finally(() => setPendingQuestionId((id) => (id === question.id ? undefined : id)));
  }

  function sendQuestion(text: string): boolean {
    if (isAnswering || !isValidQuestion(text)) {
      return false;
    }
    try {
      startRequest(addQuestion(text.trim()));
      return true;
    } catch {
      showSaveFailure();
      return false;
    }
  }

  function toggleAnswer(answerId: string): void {
    const isExpanded = expandedAnswerIds.includes(answerId);
    setExpandedAnswerIds((ids) =>
      isExpanded ? ids.filter((id) => id !== answerId) : [...ids, answerId],
    );
    setAnchorKey(isExpanded ? answerId : undefined);
  }

  return {
    rows,
    anchorKey,
    isAnswering,
    canFollowUp: (messages.at(-1)?.libraryIds.length ?? 0) > 1,
    lastQuestionText: messages.findLast(({ role }) => role === 'user')?.text,
    sendQuestion,
    retryQuestion: startRequest,
    toggleAnswer,
  };
}
