import { screen, within } from '@testing-library/react-native';

import { createEvent } from '@/testing/activityFactories';
import { pressControl } from '@/testing/interactions';
import { renderLibraryDetail } from '@/testing/renderLibraryDetail';

async function openPicker(installedScheme: string) {
  const { adapters } = await renderLibraryDetail();
  jest
    .mocked(adapters.linking.canOpenUrl)
    .mockImplementation(async (url) => url.startsWith(`${installedScheme}:`));
  await pressControl('button', 'Directions');
  return jest.mocked(adapters.linking.openUrl);
}

test('opens the web fallback when no map app is installed', async () => {
  const openUrl = await openPicker('https');

  expect(openUrl).toHaveBeenCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=37.575,126.973&travelmode=transit',
  );
  expect(screen.queryByText('KakaoMap')).toBeNull();
});

test('opens an installed app with the chosen travel mode', async () => {
  const openUrl = await openPicker('kakaomap');

  await pressControl('radio', 'Drive');
  await pressControl('button', /KakaoMap/);

  expect(openUrl).toHaveBeenCalledWith('kakaomap://route?ep=37.575,126.973&by=car');
});

test('passes the Korean name to the map app', async () => {
  const openUrl = await openPicker('nmap');

  await pressControl('button', /Naver Map/);

  expect(new URL(openUrl.mock.calls[0][0]).searchParams.get('dname')).toBe('시험도서관');
});

test('opens the website of an app that is not installed', async () => {
  const openUrl = await openPicker('nmap');

  await pressControl('button', /KakaoMap/);

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^https:\/\/map\.kakao\.com\//));
});

test('disables Naver Map when it is not installed', async () => {
  await openPicker('kakaomap');

  expect(screen.getByRole('button', { name: /Naver Map/ })).toBeDisabled();
});

test('falls back to the web when an installed app fails to open', async () => {
  const openUrl = await openPicker('nmap');
  openUrl.mockRejectedValueOnce(new Error('No activity found.'));

  await pressControl('button', /Naver Map/);

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringMatching(/^https:\/\/www\.google\.com\//));
});

test('gives directions to the venue of an event', async () => {
  const { adapters } = await renderLibraryDetail({ events: [createEvent()] });
  await pressControl('button', /Ink and paper/);

  await pressControl('button', 'Directions', within(screen.getByLabelText('Ink and paper')));

  expect(adapters.linking.openUrl).toHaveBeenCalledWith(expect.stringContaining('37.58,126.97&'));
});
