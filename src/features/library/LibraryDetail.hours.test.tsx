import { screen, within } from '@testing-library/react-native';

import { createWeeklyHours } from '@/testing/factories';
import { advanceTime, pressControl } from '@/testing/interactions';
import { renderLibraryDetail } from '@/testing/renderLibraryDetail';

const CLOSED_ON_MONDAYS = { closingRules: [{ type: 'weekly' as const, weekday: 1 }] };

const getStatusCard = () => within(screen.getByTestId('status-card'));

describe('status card', () => {
  it('shows the closing time and the next closing day', async () => {
    await renderLibraryDetail({ library: CLOSED_ON_MONDAYS });

    expect(getStatusCard().getByText('Open until 18:00')).toBeOnTheScreen();
    expect(getStatusCard().getByText('Next closed Mon, Jan 18')).toBeOnTheScreen();
  });

  it('shows the rule and the next opening on a closing day', async () => {
    await renderLibraryDetail({ library: CLOSED_ON_MONDAYS, time: '2027-01-11 12:00' });

    expect(getStatusCard().getByText('Closed today')).toBeOnTheScreen();
    expect(
      getStatusCard().getByText('Closed every Monday · Opens tomorrow 09:00'),
    ).toBeOnTheScreen();
  });

  it('names the holiday that closes the library', async () => {
    await renderLibraryDetail({
      library: { closingRules: [{ type: 'publicHoliday' }] },
      time: '2027-03-01 12:00',
    });

    expect(getStatusCard().getByText(/^Closed for 삼일절/)).toBeOnTheScreen();
  });

  it('changes from closing soon to closed at the closing time', async () => {
    await renderLibraryDetail({ time: '2027-01-12 17:59' });
    expect(getStatusCard().getByText('Closes soon')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(getStatusCard().getByText('Closed')).toBeOnTheScreen();
  });

  it('shows the notice and the source when the hours are unknown', async () => {
    await renderLibraryDetail({ library: { weeklyHours: {}, hoursSourceDate: '2026-06-01' } });

    expect(getStatusCard().getByText('Hours unknown')).toBeOnTheScreen();
    expect(getStatusCard().getByText(/^Opening hours may change/)).toBeOnTheScreen();
    expect(
      getStatusCard().getByText('Source: National library open data · Jun 2026'),
    ).toBeOnTheScreen();
  });

  it('dials the digits of the phone number', async () => {
    const { adapters } = await renderLibraryDetail({ library: { phone: '02-000-0000' } });

    await pressControl('button', 'Call');

    expect(adapters.linking.openUrl).toHaveBeenCalledWith('tel:020000000');
  });

  it('shows the phone number when the device cannot call', async () => {
    const { adapters } = await renderLibraryDetail({ library: { phone: '02-000-0000' } });
    jest.mocked(adapters.linking.openUrl).mockRejectedValue(new Error('No handler for tel:'));

    await pressControl('button', 'Call');

    expect(screen.getByText(/The number is 02-000-0000/)).toBeOnTheScreen();
  });

  it('offers no website whose scheme is not http or https', async () => {
    await renderLibraryDetail({ library: { websiteUrl: 'javascript:alert(1)' } });

    expect(screen.queryByText(/website/i)).toBeNull();
  });
});

describe('date strip', () => {
  it('labels 14 dates as open, closed or unknown', async () => {
    await renderLibraryDetail({
      library: { weeklyHours: { 1: null, 2: { open: '09:00', close: '18:00' } } },
    });

    expect(getStatusCard().getAllByRole('radio')).toHaveLength(14);
    expect(screen.getByLabelText('Tue, Jan 12, Open')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wed, Jan 13, Hours unknown')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mon, Jan 25, Closed')).toBeOnTheScreen();
  });

  it('shows the hours of the chosen date', async () => {
    await renderLibraryDetail({
      library: { weeklyHours: { ...createWeeklyHours(), 6: { open: '10:00', close: '17:00' } } },
    });

    await pressControl('radio', /Jan 16/);

    expect(screen.getByTestId('selected-day')).toHaveTextContent('Sat, Jan 1610:00–17:00');
  });

  it('says when the library opens after a chosen closing day', async () => {
    await renderLibraryDetail({ library: { closingRules: [{ type: 'weekly', weekday: 6 }] } });

    await pressControl('radio', /Jan 16/);

    expect(screen.getByText('Closed every Saturday · Opens Sun 09:00')).toBeOnTheScreen();
  });

  it('clears the choice when the chosen date is pressed again', async () => {
    await renderLibraryDetail({ date: '2027-01-16' });

    await pressControl('radio', /Jan 16/);

    expect(screen.queryByTestId('selected-day')).toBeNull();
  });

  it('moves on at midnight and drops a choice that has passed', async () => {
    await renderLibraryDetail({ date: '2027-01-12', time: '2027-01-12 23:59' });

    await advanceTime(60_000);

    expect(screen.getByLabelText('Tue, Jan 26, Open')).toBeOnTheScreen();
    expect(screen.queryByTestId('selected-day')).toBeNull();
  });
});

describe('weekly hours', () => {
  const getRowTexts = () =>
    screen.getAllByTestId('hours-row').map((row) =>
      within(row)
        .getAllByText(/./)
        .map((text) => text.props.children),
    );

  it('groups the days, marks today and shows breaks', async () => {
    const weeklyHours = createWeeklyHours({
      open: '09:00',
      close: '18:00',
      breakTime: { start: '12:00', end: '13:00' },
    });
    await renderLibraryDetail({ library: { ...CLOSED_ON_MONDAYS, weeklyHours } });

    expect(getRowTexts()).toEqual([
      ['Mon', 'Closed'],
      ['Tue–Sun', 'Today', '09:00–18:00', 'Break 12:00–13:00'],
      ['Public holidays', 'Not known'],
    ]);
  });

  it('lists upcoming closure dates with their cause', async () => {
    await renderLibraryDetail({ library: { holidayClosures: ['2027-01-20', '2027-01-21'] } });

    expect(screen.getByTestId('closing-days')).toHaveTextContent(
      /Jan 20 – Jan 21Scheduled closure/,
    );
  });
});
