import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { addQuestion, useChatStore } from '@/stores/chatStore';
import { useContactDraftStore } from '@/stores/contactDraftStore';
import { createDataset } from '@/testing/factories';
import { failStorageWrites } from '@/testing/fakeAdapters';
import { stubApi } from '@/testing/fakeApi';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-clipboard');

beforeEach(() => jest.mocked(Clipboard.setStringAsync).mockResolvedValue(true));

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const result = await renderApp(options);
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  await screen.findByText('Display');
  return result;
}

async function sendContactMessage(message: string, result: 'sent' | 'unconfirmed' | 'unavailable') {
  const compose = jest.fn(async () => result);
  await openSettings({ adapters: { mail: { compose } } });
  await pressButton('Contact us');
  fireEvent.changeText(screen.getByLabelText('Message'), message);
  await pressButton('Continue in Mail');
  return compose;
}

test('choosing a language applies it at once', async () => {
  await openSettings();
  await pressButton(/Language/);
  fireEvent.press(await screen.findByRole('radio', { name: '한국어' }));
  expect(screen.getByRole('button', { name: '설정' })).toBeOnTheScreen();
});

test('choosing a theme applies it to the system interface', async () => {
  const { adapters } = await openSettings();
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(adapters.systemUi.applyTheme).toHaveBeenLastCalledWith('dark', '#141210');
});

test('refreshing shows the downloaded version', async () => {
  await openSettings({ dataset: { version: 9_000_000 } });
  stubApi({
    'GET /data/version': { body: { version: 9_000_002 } },
    'GET /data/libraries': { body: createDataset({ version: 9_000_002 }) },
  });
  await pressButton(/Library data 900\.0/);
  expect(await screen.findByText('Library data 900.2')).toBeOnTheScreen();
});

test('a failed refresh shows an error', async () => {
  await openSettings();
  stubApi({});
  await pressButton(/Library data/);
  expect(await screen.findByText(/Couldn’t check for updates/)).toBeOnTheScreen();
});

test.each([
  ['Clear all', 0],
  ['Cancel', 1],
])('answering %s to Clear chat leaves %d messages', async (answer, messageCount) => {
  await openSettings();
  act(() => void addQuestion('Hello'));
  await pressButton(/Clear chat/);
  await pressButton(answer);
  expect(useChatStore.getState().messages).toHaveLength(messageCount);
});

test('Clear courses is disabled when there are none', async () => {
  await openSettings();
  expect(screen.getByRole('button', { name: /Clear courses/ })).toBeDisabled();
});

test('the contact form opens the mail composer with the message', async () => {
  const compose = await sendContactMessage('Closed at five', 'sent');
  expect(compose).toHaveBeenCalledWith(
    expect.objectContaining({
      subject: 'Correction',
      body: expect.stringMatching(/^Closed at five\n/),
    }),
  );
});

test('a second press does not open the mail composer again', async () => {
  const compose = jest.fn(() => new Promise<never>(() => undefined));
  await openSettings({ adapters: { mail: { compose } } });
  await pressButton('Contact us');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Closed at five');
  await pressButton('Continue in Mail');
  await pressButton('Continue in Mail');
  expect(compose).toHaveBeenCalledTimes(1);
});

test('a page in the right pane has a Close button', async () => {
  await openSettings({ window: { width: 1180, height: 820 } });
  await pressButton('Contact us');
  await pressButton('Close');
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('the contact form refuses a blank message', async () => {
  await sendContactMessage('  ', 'sent');
  expect(screen.getByText('Write a message first.')).toBeOnTheScreen();
});

test.each([
  ['sent', ''],
  ['unconfirmed', 'Closed at five'],
] as const)('after the composer reports %s, the draft is "%s"', async (result, expected) => {
  await sendContactMessage('Closed at five', result);
  expect(useContactDraftStore.getState().message).toBe(expected);
});

test('without a mail account, the message can be copied', async () => {
  await sendContactMessage('Closed at five', 'unavailable');
  await pressButton('Copy message');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^Closed at five/));
});

test('a failed copy is not reported as copied', async () => {
  jest.mocked(Clipboard.setStringAsync).mockResolvedValue(false);
  await sendContactMessage('Closed at five', 'unavailable');
  await pressButton('Copy message');
  expect(screen.getByText('Couldn’t copy')).toBeOnTheScreen();
});

test('without CONTACT_EMAIL, the fallback offers no address to copy', async () => {
  await sendContactMessage('Closed at five', 'unavailable');
  await screen.findByRole('button', { name: 'Copy message' });
  expect(screen.queryByRole('button', { name: 'Copy address' })).toBeNull();
});

test('a credit opens its source', async () => {
  const { adapters } = await openSettings();
  await pressButton('Credits and licenses');
  fireEvent.press(screen.getByRole('link', { name: /OpenStreetMap contributors/ }));
  expect(adapters.linking.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});

describe('when storage is full', () => {
  const STORAGE_ERROR = 'Couldn’t save. Check your device’s storage.';

  test('choosing a theme reports the failure', async () => {
    failStorageWrites((await openSettings()).adapters);
    fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
    expect(screen.getByText(STORAGE_ERROR)).toBeOnTheScreen();
  });

  test('choosing a language reports the failure', async () => {
    failStorageWrites((await openSettings()).adapters);
    await pressButton(/Language/);
    fireEvent.press(await screen.findByRole('radio', { name: '한국어' }));
    expect(screen.getByText(STORAGE_ERROR)).toBeOnTheScreen();
  });

  test('Clear chat reports the failure', async () => {
    const { adapters } = await openSettings();
    act(() => void addQuestion('Hello'));
    failStorageWrites(adapters);
    await pressButton(/Clear chat/);
    await pressButton('Clear all');
    expect(screen.getByText(STORAGE_ERROR)).toBeOnTheScreen();
  });

  test('typing a message reports the failure', async () => {
    failStorageWrites((await openSettings()).adapters);
    await pressButton('Contact us');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Closed at five');
    expect(screen.getByText(STORAGE_ERROR)).toBeOnTheScreen();
  });
});
