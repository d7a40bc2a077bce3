import { screen, within } from '@testing-library/react-native';

import { createEvent, createProgram } from '@/testing/activityFactories';
import { pressControl } from '@/testing/interactions';
import { renderLibraryDetail } from '@/testing/renderLibraryDetail';

const saturdayProgram = createProgram({
  title: { ko: 'Story time' },
  startDate: '2027-01-16',
  endDate: '2027-01-16',
});
const sundayConcert = createEvent({
  title: 'Evening concert',
  kind: 'performance',
  startDate: '2027-01-17',
  endDate: '2027-01-17',
});

describe('programs', () => {
  it('leaves out ended programs and those of other libraries', async () => {
    await renderLibraryDetail({
      programs: [
        createProgram({ endDate: '2027-01-11' }),
        { ...saturdayProgram, libraryId: 'lib-other' },
      ],
    });

    expect(screen.getByText('No programs listed yet.')).toBeOnTheScreen();
  });

  it('marks only a running program as on now', async () => {
    await renderLibraryDetail({ programs: [saturdayProgram, createProgram()] });

    expect(screen.getByRole('button', { name: /Poetry circle/ })).toHaveTextContent(/On now/);
    expect(screen.getByRole('button', { name: /Story time/ })).not.toHaveTextContent(/On now/);
  });

  it('shows the rest of a long list on See all', async () => {
    const programs = [1, 2, 3, 4, 5].map((number) =>
      createProgram({ title: { ko: `Class ${number}` } }),
    );
    await renderLibraryDetail({ programs });
    expect(screen.queryByText('Class 5')).toBeNull();

    await pressControl('button', 'See all 5');

    expect(screen.getByText('Class 5')).toBeOnTheScreen();
  });

  it('opens the sign-up link from the sheet', async () => {
    const signUpUrl = 'https://example.org/sign-up';
    const { adapters } = await renderLibraryDetail({ programs: [createProgram({ signUpUrl })] });

    await pressControl('button', /Poetry circle/);
    await pressControl('link', 'Details and sign-up');

    expect(adapters.linking.openUrl).toHaveBeenCalledWith(signUpUrl);
  });
});

describe('events', () => {
  it('requests events within 2 km of the library', async () => {
    const { requests } = await renderLibraryDetail();

    expect(requests.find(({ url }) => url === '/events')?.params).toEqual({
      lat: 37.575,
      lng: 126.973,
      radius: 2000,
    });
  });

  it('filters by kind', async () => {
    await renderLibraryDetail({ events: [createEvent(), sundayConcert] });

    await pressControl('radio', 'Performances');

    expect(screen.getByText('Evening concert')).toBeOnTheScreen();
    expect(screen.queryByText('Ink and paper')).toBeNull();
  });

  it('lists the rest of a long list in a sheet', async () => {
    await renderLibraryDetail({
      events: [1, 2, 3, 4, 5, 6].map((number) => createEvent({ title: `Show ${number}` })),
    });
    expect(screen.queryByText('Show 6')).toBeNull();

    await pressControl('button', 'See all 6');

    expect(screen.getByText('Show 6')).toBeOnTheScreen();
  });

  it('offers no event link whose scheme is not http or https', async () => {
    await renderLibraryDetail({
      events: [createEvent({ url: 'intent://pay', price: '10,000원' })],
    });

    await pressControl('button', /Ink and paper/);

    expect(screen.getByText('10,000원')).toBeOnTheScreen();
    expect(screen.queryByText('Event page')).toBeNull();
  });

  it('shows a skeleton while loading', async () => {
    await renderLibraryDetail({ api: { 'GET /events': () => new Promise(() => undefined) } });

    expect(within(screen.getByTestId('events')).getByRole('progressbar')).toBeOnTheScreen();
  });

  it('says so when none is nearby', async () => {
    await renderLibraryDetail({ events: [] });

    expect(screen.getByText(/^No performances or exhibitions/)).toBeOnTheScreen();
  });

  it('keeps the programs when offline', async () => {
    await renderLibraryDetail({ programs: [createProgram()], api: { 'GET /events': 'offline' } });

    expect(screen.getByText(/^Can’t connect/)).toBeOnTheScreen();
    expect(screen.getByText('Poetry circle')).toBeOnTheScreen();
  });

  it('loads on retry after an event with an invalid date', async () => {
    const reply = jest
      .fn()
      .mockReturnValueOnce({ body: [createEvent({ endDate: 'soon' })] })
      .mockReturnValue({ body: [createEvent()] });
    await renderLibraryDetail({ api: { 'GET /events': reply } });

    await pressControl('button', 'Try again');

    expect(screen.getByText('Ink and paper')).toBeOnTheScreen();
  });
});

describe('choosing a date', () => {
  const activities = { programs: [saturdayProgram], events: [createEvent(), sundayConcert] };

  it('narrows programs and events to it', async () => {
    await renderLibraryDetail(activities);

    await pressControl('radio', /Jan 15/);

    expect(screen.getByText('No programs are listed for Fri, Jan 15.')).toBeOnTheScreen();
    expect(screen.getByText('Ink and paper')).toBeOnTheScreen();
    expect(screen.queryByText('Evening concert')).toBeNull();
  });

  it('does not repeat a failed request for events', async () => {
    const reply = jest.fn().mockReturnValue({ status: 500 });
    await renderLibraryDetail({ api: { 'GET /events': reply } });

    await pressControl('radio', /Jan 15/);

    expect(reply).toHaveBeenCalledTimes(1);
  });

  it('counts what is on that day', async () => {
    await renderLibraryDetail({ ...activities, date: '2027-01-16' });

    expect(screen.getByText('1 program · 1 nearby event')).toBeOnTheScreen();
  });

  it('ignores a kind filter that would leave that day empty', async () => {
    await renderLibraryDetail(activities);
    await pressControl('radio', 'Performances');

    await pressControl('radio', /Jan 15/);

    expect(screen.getByText('Ink and paper')).toBeOnTheScreen();
  });

  it('is undone from an empty list', async () => {
    await renderLibraryDetail({ events: [sundayConcert], date: '2027-01-15' });

    await pressControl('button', 'Show all dates');

    expect(screen.getByText('Evening concert')).toBeOnTheScreen();
  });
});
