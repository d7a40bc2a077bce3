import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Adapters } from '@/adapters/types';
import { useCourseStore } from '@/stores/courseStore';
import { createCourse } from '@/testing/courseFactories';
import { renderEditor } from '@/testing/courseScreens';
import { createFakeAdapters } from '@/testing/fakeAdapters';
import type { ApiRoutes } from '@/testing/fakeApi';
import { flushTimers, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'copy-id' }));

function renderWithShareServer() {
  let shareCount = 0;
  const api = { 'POST /courses': () => ({ body: { shareId: `id${(shareCount += 1)}` } }) };
  return renderEditor(createCourse(), { api });
}

async function sendLink() {
  await pressButton('Share');
  await pressButton('Send link');
  await pressButton('Close');
}

function getSentUrls({ sharing }: Adapters) {
  return jest.mocked(sharing.shareLink).mock.calls.map(([link]) => link.url);
}

async function launchFromLink(reply: ApiRoutes[string]) {
  const linking = {
    ...createFakeAdapters().linking,
    getInitialUrl: async () => 'https://api.test/c/id1',
  };
  await renderApp({ adapters: { linking }, api: { 'GET /courses/id1': reply } });
  await flushTimers();
}

describe('sending', () => {
  test('the request has the content and nothing else', async () => {
    const { requests } = await renderWithShareServer();

    await sendLink();

    const body = JSON.parse(requests.find(({ url }) => url === '/courses')?.data);
    expect(body).toEqual({ title: 'Test course', stops: createCourse().stops });
  });

  test('an unchanged course reuses its link', async () => {
    const { adapters } = await renderWithShareServer();

    await sendLink();
    await sendLink();

    expect(getSentUrls(adapters)).toEqual(['http://api.test/c/id1', 'http://api.test/c/id1']);
  });

  test('an edited course gets a link to the edit', async () => {
    const { adapters, requests } = await renderWithShareServer();
    await sendLink();

    fireEvent.changeText(screen.getByLabelText('Course title'), 'Edited');
    await sendLink();

    expect(getSentUrls(adapters)[1]).toBe('http://api.test/c/id2');
    expect(JSON.parse(requests.findLast(({ url }) => url === '/courses')?.data).title).toBe(
      'Edited',
    );
  });

  test('the summary image has the title, the estimate and the app name', async () => {
    await renderEditor(createCourse({ date: '2027-01-16' }));

    await pressButton('Share');

    expect(screen.getByTestId('summary-image')).toHaveTextContent(
      /^Test courseSat, Jan 16 · 3 stops · ≈ 16 min on foot.*Place 2.*Chaekgil$/,
    );
  });

  test('a failed image capture is reported', async () => {
    const { adapters } = await renderEditor(createCourse());
    jest.mocked(adapters.sharing.shareView).mockRejectedValue(new Error('Capture failed.'));

    await pressButton('Share');
    await pressButton('Send image');

    expect(screen.getByText(/Couldn’t open the share sheet/)).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  test('a new Android activity in the same runtime opens its launch URL', async () => {
    const getInitialUrl = jest.fn().mockResolvedValue(null);
    const options = {
      adapters: { linking: { ...createFakeAdapters().linking, getInitialUrl } },
      api: { 'GET /courses/id1': { body: createCourse() } },
    };
    await renderApp(options);
    screen.unmount();

    getInitialUrl.mockResolvedValue('chaekgil://c/id1');
    await renderApp(options);
    await flushTimers();

    expect(screen.getByRole('button', { name: 'Save copy' })).toBeOnTheScreen();
  });

  test('Save copy stores a course with a new id and no link', async () => {
    await launchFromLink({ body: createCourse({ shareId: 'id1' }) });

    await pressButton('Save copy');

    const { courses } = useCourseStore.getState();
    expect(courses).toMatchObject([{ id: 'copy-id', title: 'Test course' }]);
    expect(courses[0]).not.toHaveProperty('shareId');
  });

  test.each([
    [{ status: 404 }, 'This course is no longer available'],
    ['offline' as const, 'Can’t connect. Check your internet connection.'],
  ])('the reply %j shows "%s"', async (reply, expectedMessage) => {
    await launchFromLink(reply);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('saving a copy returns to an editor that the link interrupted', async () => {
    const api = { 'GET /courses/id1': { body: createCourse({ title: 'Received' }) } };
    const { adapters } = await renderEditor(createCourse(), { api });
    fireEvent.changeText(screen.getByLabelText('Course title'), 'Edited');

    act(() => jest.mocked(adapters.linking.subscribe).mock.lastCall![0]('chaekgil://c/id1'));
    await pressButton('Save copy');

    expect(screen.getByLabelText('Course title')).toHaveDisplayValue('Edited');
  });

  test('leaving an expired link returns to an editor that the link interrupted', async () => {
    const api = { 'GET /courses/id1': { status: 404 } };
    const { adapters } = await renderEditor(createCourse(), { api });
    fireEvent.changeText(screen.getByLabelText('Course title'), 'Edited');

    act(() => jest.mocked(adapters.linking.subscribe).mock.lastCall![0]('chaekgil://c/id1'));
    await pressButton('Find a library');

    expect(screen.getByLabelText('Course title')).toHaveDisplayValue('Edited');
  });
});
