import { act, fireEvent, screen } from '@testing-library/react-native';

import * as searchIndexModule from '@/domain/searchIndex';
import { useOriginStore } from '@/stores/originStore';
import { renderApp } from '@/testing/renderApp';

const getField = () => screen.getByRole('searchbox');

function typeQuery(query) {
  fireEvent(getField(), 'focus');
  fireEvent.changeText(getField(), query);
}

function chooseFirstSuggestion(query) {
  typeQuery(query);
  fireEvent.press(screen.getAllByTestId('suggestion')[0]);
}

afterEach(() => jest.restoreAllMocks());

it('builds the index after the search opens, not at launch', async () => {
  const buildSearchIndex = jest.spyOn(searchIndexModule, 'buildSearchIndex');
  await renderApp();
  expect(buildSearchIndex).not.toHaveBeenCalled();

  fireEvent(getField(), 'focus');
  await act(() => jest.advanceTimersByTimeAsync(1));

  expect(buildSearchIndex).toHaveBeenCalledTimes(1);
});

it('shows the city and the lines of each station', async () => {
  await renderApp();

  typeQuery('시청');

  const [seoul, daejeon] = screen.getAllByTestId('suggestion');
  expect(seoul).toHaveTextContent(/City Hall StationLine 1Line 2.*Seoul/);
  expect(daejeon).toHaveTextContent(/City Hall StationDaejeon 1.*Daejeon/);
});

it('never writes to the field while a syllable is composed', async () => {
  await renderApp();
  const { value, defaultValue, style } = getField().props;

  for (const text of ['ㅎ', '하', '한']) {
    typeQuery(text);
    expect(getField().props).toMatchObject({ defaultValue, style });
  }

  expect(value).toBeUndefined();
});

it('measures distances from the chosen place', async () => {
  await renderApp();

  chooseFirstSuggestion('해운대역');

  expect(screen.getByRole('heading', { name: 'Near Haeundae Station' })).toBeOnTheScreen();
  expect(useOriginStore.getState().searchedCoordinate.lat).toBeCloseTo(35.16, 1);
});

it('chooses the first suggestion on the search key', async () => {
  await renderApp();
  typeQuery('jeonju');

  fireEvent(getField(), 'submitEditing');

  expect(screen.getByRole('heading', { name: 'Near Jeonju-si' })).toBeOnTheScreen();
});

it('opens a chosen library without moving the origin', async () => {
  await renderApp();

  chooseFirstSuggestion('test library');

  expect(await screen.findByText('A library for tests.')).toBeOnTheScreen();
  expect(useOriginStore.getState().searchedCoordinate).toBeNull();
});

it('lists the libraries of a kind chosen from the chips', async () => {
  await renderApp();
  fireEvent(getField(), 'focus');

  fireEvent.press(screen.getByRole('button', { name: 'Literature' }));

  expect(screen.getByTestId('suggestion')).toHaveTextContent(/Test Library/);
});

it('says when nothing matches', async () => {
  await renderApp();

  typeQuery('zzzz');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('closes on the Android back action', async () => {
  const { adapters } = await renderApp();
  typeQuery('강남');
  const [triggerBackAction] = adapters.systemUi.subscribeToBackAction.mock.lastCall;

  act(() => triggerBackAction());

  expect(screen.queryByTestId('suggestion')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Central Seoul' })).toBeOnTheScreen();
});

describe('recent searches', () => {
  it('show on focus, newest first and once each', async () => {
    await renderApp();
    ['강남역', '서울역', '강남역'].forEach(chooseFirstSuggestion);

    fireEvent(getField(), 'focus');

    const [first, second, ...others] = screen.getAllByTestId('suggestion');
    expect(first).toHaveTextContent(/Gangnam Station/);
    expect(second).toHaveTextContent(/Seoul Station/);
    expect(others).toEqual([]);
  });

  it('can be removed', async () => {
    await renderApp();
    chooseFirstSuggestion('강남역');
    fireEvent(getField(), 'focus');

    fireEvent.press(screen.getByLabelText('Remove Gangnam Station from recent searches'));

    expect(screen.queryByText('Recent searches')).toBeNull();
  });

  it('leave out a library that has left the catalog', async () => {
    const place = { name: { ko: '옛도서관' }, areaNames: [], lines: [], lat: 37, lng: 127 };
    const results = [{ ...place, id: 'lib-removed', type: 'library' }];
    await renderApp({ storedStates: { recentSearches: { results } } });

    fireEvent(getField(), 'focus');

    expect(screen.queryByTestId('suggestion')).toBeNull();
  });

  it('do not stop a search when they cannot be saved', async () => {
    const { adapters } = await renderApp();
    adapters.storage.setItem = () => {
      throw new Error('The disk is full.');
    };

    chooseFirstSuggestion('강남역');

    expect(screen.getByRole('heading', { name: 'Near Gangnam Station' })).toBeOnTheScreen();
  });
});
