import type { BookRanking, PopularBook } from '../../src/domain/books';

export function createSampleBook(overrides: Partial<PopularBook> = {}): PopularBook {
  return {
    isbn: '2000000000000',
    rank: 1,
    title: '달빛 우체국',
    author: '김샘플',
    publisher: '샘플출판사',
    publicationYear: '2024',
    holdingLibraryIds: ['lib-002', 'lib-003', 'lib-005'],
    holdingsCheckedOn: '2027-01-05',
    ...overrides,
  };
}

const SAMPLE_BOOKS: Partial<PopularBook>[] = [
  {},
  { title: '구름골 탐정단', volume: '12', holdingLibraryIds: [] },
  { title: '도토리숲 기차역', holdingLibraryIds: [], holdingsCheckedOn: undefined },
  {
    title: '(아주 긴 제목의) 거꾸로 흐르는 강을 따라 바다에서 산꼭대기까지 올라간 종이배 이야기',
    subtitle: '줄바꿈과 말줄임을 확인하는 샘플 부제 / A sample parallel title',
    author: '김샘플, 이샘플, 박예시, 최샘플, 정예시, 샘플 그림책 연구소 편집부',
    volume: '128',
    holdingLibraryIds: ['lib-064'],
    holdingsCheckedOn: undefined,
  },
  { title: 'The Sample Lighthouse', author: '', publisher: undefined, rank: 4 },
  { title: '구름골 탐정단', volume: '3' },
];

/** Invented books. Each item of `books` overrides the fields of one. */
export function createSampleRanking(books = SAMPLE_BOOKS): BookRanking {
  return {
    period: { startDate: '2026-12-01', endDate: '2026-12-31' },
    source: 'sample',
    books: books.map((overrides, index) =>
      createSampleBook({ isbn: String(2_000_000_000_000 + index), rank: index + 1, ...overrides }),
    ),
  };
}
