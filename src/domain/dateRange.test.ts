import { filterByDate } from './dateRange';

const TODAY = '2027-01-14';
const ended = { startDate: '2027-01-01', endDate: '2027-01-13' };
const endingToday = { startDate: '2027-01-01', endDate: TODAY };
const upcoming = { startDate: '2027-01-16', endDate: '2027-01-17' };
const items = [ended, endingToday, upcoming];

describe('filterByDate', () => {
  it('keeps current and upcoming items when no date is selected', () => {
    expect(filterByDate(items, TODAY, null)).toEqual([endingToday, upcoming]);
  });

  it.each([
    [TODAY, [endingToday]],
    ['2027-01-15', []],
    ['2027-01-16', [upcoming]],
    ['2027-01-17', [upcoming]],
  ])('keeps the items that run on %s', (selectedDate, expectedItems) => {
    expect(filterByDate(items, TODAY, selectedDate)).toEqual(expectedItems);
  });
});
