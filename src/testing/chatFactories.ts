import type { ChatMessage } from '@/domain/chat';

export function createChatMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: 'message-1',
    role: 'user',
    text: 'Which libraries are open today?',
    libraryIds: [],
    status: 'done',
    createdAt: '2027-01-12T03:00:00.000Z',
    ...overrides,
  };
}
