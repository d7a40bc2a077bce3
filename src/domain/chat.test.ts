import { createChatMessage } from '../testing/chatFactories';
import { findContextAnswer, isValidQuestion, limitHistory, MAX_MESSAGE_COUNT } from './chat';

describe('isValidQuestion', () => {
  it.each([
    ['500 letters', 'a'.repeat(500), true],
    ['500 emoji', '📚'.repeat(500), true],
    ['501 letters', 'a'.repeat(501), false],
    ['only white space', ' \n ', false],
  ])('judges %s', (_name, text, expected) => {
    expect(isValidQuestion(text)).toBe(expected);
  });
});

describe('limitHistory', () => {
  it('drops the oldest question together with its answer', () => {
    const messages = Array.from({ length: MAX_MESSAGE_COUNT + 1 }, (_, index) =>
      createChatMessage({ id: `${index}`, role: index % 2 === 0 ? 'user' : 'assistant' }),
    );

    expect(limitHistory(messages)).toEqual(messages.slice(2));
  });
});

describe('findContextAnswer', () => {
  it('skips an answer without libraries and any answer after the question', () => {
    const messages = [
      createChatMessage({ id: 'expected', role: 'assistant', libraryIds: ['lib-1'] }),
      createChatMessage({ id: 'empty', role: 'assistant' }),
      createChatMessage({ id: 'question' }),
      createChatMessage({ id: 'later', role: 'assistant', libraryIds: ['lib-2'] }),
    ];

    expect(findContextAnswer(messages, 'question')?.id).toBe('expected');
  });
});
