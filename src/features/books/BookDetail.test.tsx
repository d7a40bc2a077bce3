import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import type { PopularBook } from '@/domain/books';
import { useOriginStore } from '@/stores/originStore';
import { useToastStore } from '@/stores/toastStore';
import { createLibrary } from '@/testing/factories';
import { renderComponent } from '@/testing/renderApp';

import { createSampleBook } from '../../../dev/fakeServer/sampleRanking';
import { BookDetail } from './BookDetail';

jest.mock('expo-clipboard');

const BUSAN = { lat: 35.18, lng: 129.07 };
const LIBRARIES = [
  createLibrary({ id: 'far', nameI18n: { ko: 'Far Library' }, ...BUSAN }),
  createLibrary({ id: 'near', nameI18n: { ko: 'Near Library' } }),
  createLibrary({ id: 'other', nameI18n: { ko: 'Other Library' } }),
];

function renderBook(overrides: Partial<PopularBook> = {}, time?: string) {
  const book = createSampleBook({ holdingLibraryIds: ['far', 'near'], ...overrides });
  return renderComponent(
    <BookDetail
      selection={{ book, region: 'seoul', ageGroup: 'child', source: 'sample' }}
      onOpenLibrary={jest.fn()}
      onClose={jest.fn()}
    />,
    { dataset: { libraries: LIBRARIES }, time },
  );
}

function getHolderNames() {
  return screen.getAllByText(/ Library$/).map((text) => text.props.children);
}

it('shows the title, the author and the rank of a sample book', async () => {
  await renderBook({ title: 'Moon', author: 'Kim', rank: 7 });

  expect(screen.getByRole('heading', { name: 'Moon' })).toBeOnTheScreen();
  expect(screen.getByText('Kim')).toBeOnTheScreen();
  expect(screen.getByText('Sample · Seoul · Child · No. 7')).toBeOnTheScreen();
});

it('lists only the holders, nearest first', async () => {
  await renderBook();

  expect(getHolderNames()).toEqual(['Near Library', 'Far Library']);
});

it('does not mention an order for a single holder', async () => {
  await renderBook({ holdingLibraryIds: ['near'] });

  expect(screen.getByText('1 library')).toBeOnTheScreen();
});

it('sorts the holders again when the origin moves', async () => {
  await renderBook();

  act(() => useOriginStore.setState({ deviceCoordinate: BUSAN }));

  expect(getHolderNames()).toEqual(['Far Library', 'Near Library']);
});

it('updates a holder’s status at closing time', async () => {
  await renderBook({ holdingLibraryIds: ['near'] }, '2027-01-12 17:59');
  expect(screen.getByText(/^Open until 18:00/)).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText(/^Closed · Opens tomorrow/)).toBeOnTheScreen();
});

it.each([
  [['near'], '2027-01-05', /^Checked Jan 5, 2027/],
  [['far'], undefined, /^We haven’t checked the libraries in Seoul/],
  [[], '2027-01-05', 'No copies found'],
  [[], undefined, 'Holdings not checked yet'],
])('with holders %j and check date %s, says %s', async (ids, holdingsCheckedOn, text) => {
  await renderBook({ holdingLibraryIds: ids, holdingsCheckedOn });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it.each([
  ['Title copied', async () => true],
  ['Couldn’t copy', () => Promise.reject(new Error('Clipboard is unavailable.'))],
])('reports "%s" after copying the title', async (message, setString) => {
  jest.mocked(Clipboard.setStringAsync).mockImplementation(setString);
  await renderBook({ title: 'Moon', holdingLibraryIds: [] });

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Copy title' })));

  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('Moon');
  expect(useToastStore.getState().toast?.message).toBe(message);
});
