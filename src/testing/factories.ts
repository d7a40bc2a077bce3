import type { Dataset, DayHours, Library } from '@/domain/library';

import scheduleCases from '../../test-cases/schedule.json';

export const PUBLIC_HOLIDAYS = scheduleCases.publicHolidays as Dataset['publicHolidays'];

export function createWeeklyHours(hours: DayHours = { open: '09:00', close: '18:00' }) {
  return Object.fromEntries([0, 1, 2, 3, 4, 5, 6].map((weekday) => [weekday, hours]));
}

export function createLibrary(overrides: Partial<Library> = {}): Library {
  return {
    id: 'lib-test',
    nameI18n: { ko: '시험도서관', en: 'Test Library' },
    summaryI18n: { ko: '시험용 도서관입니다.', en: 'A library for tests.' },
    addressI18n: { ko: '서울특별시 종로구 시험로 1', en: '1 Test-ro, Jongno-gu, Seoul' },
    districtI18n: { ko: '종로구', en: 'Jongno-gu' },
    kindTags: ['literature'],
    region: 'seoul',
    lat: 37.575,
    lng: 126.973,
    weeklyHours: createWeeklyHours(),
    closingRules: [],
    holidayClosures: [],
    specialOpenings: [],
    hoursSource: 'nationalStandardData',
    parking: null,
    amenities: [],
    photos: [],
    transitStops: [],
    source: 'public',
    updatedAt: '2027-01-01T00:00:00+09:00',
    ...overrides,
  };
}

/** Its version is above any bundled dataset's. */
export function createDataset(overrides: Partial<Dataset> = {}): Dataset {
  return {
    version: 1_000_000_000,
    libraries: [createLibrary()],
    programs: [],
    publicHolidays: PUBLIC_HOLIDAYS,
    ...overrides,
  };
}

/** `dateTime` is Korean time, as in '2027-01-12 09:00'. */
export function createKoreanTime(dateTime: string) {
  return new Date(`${dateTime.replace(' ', 'T')}:00+09:00`);
}
