import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { clearMessages } from '@/stores/chatStore';
import { createChatMessage } from '@/testing/chatFactories';
import { createLibrary } from '@/testing/factories';
import { failStorageWrites } from '@/testing/fakeAdapters';
import type { ApiRoutes } from '@/testing/fakeApi';
import { flushTimers, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
// Jest has no layout, and FlashList renders only the rows that fit its measured height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 5000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

const RETRY_BUTTON = { name: /Couldn’t answer – retry/ };

/** Library 1 is the nearest to the default origin and Library 7 the farthest. */
const LIBRARIES = [1, 2, 3, 4, 5, 6, 7].map((number) =>
  createLibrary({
    id: `lib-${number}`,
    nameI18n: { ko: `도서관 ${number}`, en: `Library ${number}` },
    lat: 37.57 + number / 100,
    closingRules: [{ type: 'weekly', weekday: 1 }],
  }),
);

function createAnswer(overrides = {}) {
  return { body: { text: 'Here you go.', libraryIds: ['lib-1'], ...overrides } };
}

async function openAssistant(
  reply: ApiRoutes[string],
  options: Parameters<typeof renderApp>[0] = {},
) {
  const { adapters, requests } = await renderApp({
    dataset: { libraries: LIBRARIES },
    api: { 'POST /assistant': reply },
    ...options,
  });
  fireEvent.press(screen.getByRole('button', { name: 'Assistant' }));
  await flushTimers();
  const getRequests = () => requests.filter(({ url }) => url === '/assistant');
  return {
    adapters,
    getRequests,
    getBodies: () => getRequests().map(({ data }) => JSON.parse(data)),
  };
}

function getInput() {
  return screen.getByLabelText('Ask about libraries');
}

async function askQuestion(text = 'Anything open?') {
  fireEvent.changeText(getInput(), text);
  await pressButton('Send');
}

function getCardNames() {
  return screen.getAllByTestId('answer-card-name').map(({ props }) => props.children);
}

function createDeferredReply() {
  let resolve!: (answer: ReturnType<typeof createAnswer>) => void;
  const promise = new Promise<ReturnType<typeof createAnswer>>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { reply: () => promise, resolve };
}

describe('asking', () => {
  it('sends a suggested prompt with the language and the Korean date', async () => {
    const { getBodies } = await openAssistant(createAnswer(), { time: '2027-01-12 00:30' });

    await pressButton('Which libraries are open today?');

    expect(getBodies()).toEqual([
      {
        text: 'Which libraries are open today?',
        language: 'en',
        date: '2027-01-12',
        deviceId: expect.stringMatching(/^[\da-f-]{36}$/),
      },
    ]);
  });

  it('sends with the keyboard’s Send key and empties the field', async () => {
    await openAssistant(createAnswer());
    fireEvent.changeText(getInput(), 'Anything open?');

    fireEvent(getInput(), 'submitEditing');
    await flushTimers();

    expect(screen.getByText('Here you go.')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('');
  });

  it('shows the typing state and holds the next question until the answer arrives', async () => {
    const { getBodies } = await openAssistant(createDeferredReply().reply);
    await askQuestion();

    await askQuestion('Second question');

    expect(screen.getByRole('progressbar', { name: 'Looking for an answer' })).toBeOnTheScreen();
    expect(getBodies()).toHaveLength(1);
    expect(getInput()).toHaveDisplayValue('Second question');
  });

  it('refuses 501 characters and keeps the text', async () => {
    const { getBodies } = await openAssistant(createAnswer());

    await askQuestion('a'.repeat(501));

    expect(screen.getByText('501/500')).toBeOnTheScreen();
    expect(screen.getByText('Shorten it to 500 characters.')).toBeOnTheScreen();
    expect(getBodies()).toEqual([]);
  });

  it('sends the previous libraries in the order shown, with their day', async () => {
    const answer = createAnswer({ libraryIds: ['lib-3', 'lib-1'], targetDate: '2027-01-17' });
    const { getBodies } = await openAssistant(answer);
    await askQuestion();

    await pressButton('Which ones have parking?');

    expect(getBodies()[1]).toMatchObject({
      contextLibraryIds: ['lib-1', 'lib-3'],
      contextTargetDate: '2027-01-17',
    });
  });

  it('moves the composer from above the tab bar to above the keyboard', async () => {
    await openAssistant(createAnswer());
    expect(screen.getByTestId('chat-footer')).toHaveStyle({ paddingBottom: 90 });

    await act(async () => {
      DeviceEventEmitter.emit('keyboardWillShow', {
        endCoordinates: { screenY: 500, height: 344 },
      });
    });

    expect(screen.getByTestId('chat-footer')).toHaveStyle({ paddingBottom: 8 });
  });
});

describe('cards', () => {
  it.each([
    ['2027-01-12', '2027-01-12 12:00', 'Today 09:00–18:00'],
    ['2027-01-12', '2027-01-12 19:00', 'Today 09:00–18:00 · Closed now · Opens tomorrow 09:00'],
    ['2027-01-17', '2027-01-12 12:00', 'Sun 09:00–18:00'],
    ['2027-01-18', '2027-01-12 12:00', 'Mon · Closed · Opens Jan 19 09:00'],
    ['2027-01-11', '2027-01-12 12:00', 'Mon, Jan 11 · Closed'],
    ['2027-01-19', '2027-01-12 12:00', 'Tue, Jan 19 09:00–18:00'],
    [undefined, '2027-01-12 12:00', 'Open until 18:00'],
  ])('for %s at %s reads "%s"', async (targetDate, time, expectedText) => {
    await openAssistant(createAnswer({ targetDate }), { time });

    await askQuestion();

    expect(within(screen.getByTestId('answer-card')).getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the nearest five, and the rest after Show all', async () => {
    await openAssistant(createAnswer({ libraryIds: LIBRARIES.map(({ id }) => id).reverse() }));
    await askQuestion();
    expect(getCardNames()).toEqual([1, 2, 3, 4, 5].map((number) => `Library ${number}`));

    await pressButton('Show all 7');

    expect(getCardNames()).toHaveLength(7);
  });

  it('omits a library that is not in the catalog', async () => {
    await openAssistant(createAnswer({ libraryIds: ['lib-removed', 'lib-2'] }));

    await askQuestion();

    expect(getCardNames()).toEqual(['Library 2']);
  });

  it('opens the library in the right pane on a wide screen', async () => {
    await openAssistant(createAnswer(), { window: { width: 1180, height: 820 } });
    await askQuestion();

    await pressButton(/Library 1/);

    expect(within(screen.getByTestId('detail-pane')).getByTestId('library-detail')).toBeVisible();
  });
});

describe('failures', () => {
  it.each([
    ['offline', /Check your internet connection/],
    ['timeout', /took too long/],
    [{ status: 429 }, /20 questions an hour/],
    [{ status: 500 }, /retry$/],
    [{ body: '<html>' }, /retry$/],
  ] as const)('marks the question failed on %j', async (reply, expectedText) => {
    await openAssistant(reply);

    await askQuestion();

    expect(screen.getByRole('button', RETRY_BUTTON)).toHaveTextContent(expectedText);
  });

  it('sets a 30-second timeout', async () => {
    const { getRequests } = await openAssistant(createAnswer());

    await askQuestion();

    expect(getRequests()[0].timeout).toBe(30_000);
  });

  it('resends on Retry without a second bubble', async () => {
    await openAssistant(jest.fn().mockReturnValueOnce('offline').mockReturnValue(createAnswer()));
    await askQuestion();

    await pressButton(RETRY_BUTTON.name);

    expect(screen.getAllByTestId('chat-question')).toHaveLength(1);
    expect(screen.getByText('Here you go.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', RETRY_BUTTON)).toBeNull();
  });

  it('shows a question that a restart interrupted as failed', async () => {
    const messages = [createChatMessage({ status: 'sending' })];

    await openAssistant(createAnswer(), { storedStates: { chat: { messages } } });

    expect(screen.getByRole('button', RETRY_BUTTON)).toBeEnabled();
  });

  it('keeps the typed text when storage is full', async () => {
    const { adapters } = await openAssistant(createAnswer());
    failStorageWrites(adapters);

    await askQuestion('Keep me');

    expect(screen.getByText(/Couldn’t save the chat/)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('Keep me');
  });
});

describe('clearing the chat', () => {
  it('discards an answer that arrives afterwards', async () => {
    const { reply, resolve } = createDeferredReply();
    await openAssistant(reply);
    await askQuestion();

    act(clearMessages);
    resolve(createAnswer());
    await flushTimers();

    expect(screen.getByText('Where shall we read?')).toBeOnTheScreen();
  });

  it('keeps the device id', async () => {
    const { getBodies } = await openAssistant(createAnswer());
    await askQuestion();

    act(clearMessages);
    await askQuestion();

    expect(getBodies()[1].deviceId).toBe(getBodies()[0].deviceId);
  });
});
