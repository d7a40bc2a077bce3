import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { pressControl } from '@/testing/interactions';
import { renderLibraryDetail } from '@/testing/renderLibraryDetail';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('shows the Korean name under a translated one', async () => {
  await renderLibraryDetail();

  expect(screen.getByRole('heading', { name: 'Test Library' })).toBeOnTheScreen();
  expect(screen.getByText('시험도서관')).toBeOnTheScreen();
});

test('shows the Korean name once when it has no translation', async () => {
  await renderLibraryDetail({ library: { nameI18n: { ko: '시험도서관' } } });

  expect(screen.getAllByText('시험도서관')).toHaveLength(1);
});

test('offers a way back from a library that has left the catalog', async () => {
  const { onClose } = await renderLibraryDetail({ library: { id: 'lib-other' } });

  await pressControl('button', 'Back');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [null, 'Parking not known'],
  ['none', 'No parking'],
  ['paid', 'Paid parking'],
] as const)('describes parking %s as "%s"', async (parking, expectedText) => {
  await renderLibraryDetail({ library: { parking } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('copies the Korean address in an English interface', async () => {
  await renderLibraryDetail();

  await pressControl('button', 'Copy the address in Korean');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('서울특별시 종로구 시험로 1');
  expect(screen.getByText('Address copied in Korean')).toBeOnTheScreen();
});

describe('transit', () => {
  it('shows translated lines and marks an estimated walk', async () => {
    await renderLibraryDetail({
      library: {
        transitStops: [
          {
            name: '시험',
            mode: 'subway',
            routes: ['3호선'],
            walkMinutes: 9,
            isWalkEstimated: true,
          },
        ],
      },
    });

    expect(screen.getByLabelText('시험 Station · ≈ 9 min on foot')).toBeOnTheScreen();
    expect(screen.getByText('Line 3')).toBeOnTheScreen();
  });

  it('collapses a long route list until it is expanded', async () => {
    const routes = Array.from({ length: 20 }, (_, index) => String(100 + index));
    await renderLibraryDetail({
      library: {
        transitStops: [
          { name: '시험', mode: 'bus', routes, walkMinutes: 2, isWalkEstimated: false },
        ],
      },
    });
    expect(screen.queryByText('119')).toBeNull();

    await pressControl('button', 'Show all 20 routes');

    expect(screen.getByText('119')).toBeOnTheScreen();
  });

  it('says so when no stop is nearby', async () => {
    await renderLibraryDetail({ library: { transitStops: [] } });

    expect(screen.getByText(/^No bus stop or station/)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  async function renderPhotos() {
    const photos = ['https://example.org/1.jpg', 'https://example.org/2.jpg'];
    await renderLibraryDetail({ library: { photos, photoCredit: 'Tester' } });
    fireEvent(screen.getByTestId('photo-pager'), 'layout', {
      nativeEvent: { layout: { width: 390 } },
    });
    return screen.getAllByLabelText(/^Photo \d/);
  }

  it('credits a photo only after it has loaded', async () => {
    const [firstPhoto] = await renderPhotos();
    expect(screen.queryByText(/Tester/)).toBeNull();

    fireEvent(firstPhoto, 'load', { nativeEvent: {} });

    expect(screen.getByText('Photo: Tester · 1/2')).toBeOnTheScreen();
  });

  it('drops a photo that fails to load', async () => {
    const [firstPhoto, secondPhoto] = await renderPhotos();

    fireEvent(firstPhoto, 'error', { nativeEvent: {} });
    fireEvent(secondPhoto, 'load', { nativeEvent: {} });

    expect(screen.getByText('Photo: Tester')).toBeOnTheScreen();
  });
});
