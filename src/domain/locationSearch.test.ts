import gazetteer from '../../assets/data/gazetteer.json';
import { createLibrary } from '../testing/factories';
import { getDistanceMeters } from './geo';
import { MAX_RESULT_COUNT, buildSearchIndex, searchLocations } from './locationSearch';

const BUSAN = { lat: 35.16, lng: 129.06 };

const index = buildSearchIndex(gazetteer, [
  createLibrary({
    id: 'music',
    nameI18n: { ko: '푸른음악도서관', en: 'Pureun Sound Archive', ja: 'プルン音楽図書館' },
    kindTags: ['music'],
  }),
  createLibrary({ id: 'seoul-hanok', nameI18n: { ko: '기와도서관' }, kindTags: ['hanok'] }),
  createLibrary({
    id: 'jeonju-hanok',
    nameI18n: { ko: '마루도서관' },
    kindTags: ['hanok', 'pictureBook'],
    region: 'jeonbuk',
    districtI18n: { ko: '전주시' },
    lat: 35.81,
    lng: 127.15,
  }),
]);

const search = (query, origin) => searchLocations(index, query, origin);
const searchNames = (query) => search(query).map(({ name }) => name.ko);
const searchLibraryIds = (query, origin) =>
  search(query, origin)
    .filter(({ type }) => type === 'library')
    .map(({ id }) => id);

describe('stations', () => {
  it.each(['역삼', '역삼역', '역삼 역'])('ranks 역삼 station first for %s', (query) => {
    const [first] = search(query);

    expect(first).toMatchObject({ type: 'station', name: { ko: '역삼역' }, lines: ['2호선'] });
    expect(getDistanceMeters(first, { lat: 37.5006, lng: 127.0364 })).toBeLessThan(100);
  });

  it('treats only a final 역 as a suffix', () => {
    expect(searchNames('역삼')).not.toContain('삼성역');
    expect(searchNames('동대문역사')).toEqual(['동대문역사문화공원역']);
  });

  it('ranks the station ahead of the city for 서울역', () => {
    expect(search('서울역')[0]).toMatchObject({ type: 'station', name: { ko: '서울역' } });
  });

  it('finds 총신대입구(이수) once for 이수역, with both lines', () => {
    expect(search('이수역')).toMatchObject([
      { name: { ko: '총신대입구(이수)역' }, lines: ['4호선', '7호선'] },
    ]);
  });

  it.each(['City Hall', 'sicheong', '시청'])('tells the 시청 stations apart for %s', (query) => {
    const stations = search(query).slice(0, 3);

    expect(stations.map(({ name, areaNames, lines }) => [name.ko, areaNames[0].ko, lines])).toEqual(
      [
        ['시청역', '서울', ['1호선', '2호선']],
        ['시청역', '부산', ['부산 1호선']],
        ['시청역', '대전', ['대전 1호선']],
      ],
    );
  });

  it.each([
    '明洞',
    'ミョンドン',
    'myeong-dong',
    'MYEONGDONG',
    'みょんどん',
    'ﾐｮﾝﾄﾞﾝ',
    'Ｍｙｅｏｎｇｄｏｎｇ',
  ])('ranks 명동 first for %s', (query) => {
    expect(searchNames(query)[0]).toBe('명동역');
  });

  it('keeps the lines of the two 양평 stations apart', () => {
    expect(search('양평역').map(({ lines }) => lines)).toEqual([['경의중앙선', 'KTX'], ['5호선']]);
  });

  it('places 양원 in Seoul, although the source has it 190 km away', () => {
    expect(search('양원역')[0].areaNames[0].ko).toBe('서울');
  });
});

describe('Hangul input', () => {
  it.each(['ㅅ', '서', '성', '서우', '서울'])('keeps 서울 among the matches at %s', (query) => {
    expect(searchNames(query)).toContain('서울');
  });

  it.each(['광ㅎ', '광호', '광화', '광홤'])('keeps 광화문 among the matches at %s', (query) => {
    expect(searchNames(query)).toContain('광화문역');
  });

  it('finds 강남 by its initial consonants', () => {
    expect(searchNames('ㄱㄴ')).toContain('강남역');
  });

  it('splits two initial consonants that the keyboard joined', () => {
    expect(search('ㄳ')).toEqual(search('ㄱㅅ'));
  });

  it('returns the same results for NFD and NFC', () => {
    expect(searchNames('수원'.normalize('NFD'))).toEqual(searchNames('수원'));
    expect(searchNames('수원')[0]).toBe('수원시');
  });
});

describe('ranking', () => {
  it.each([
    ['성수동', '성수동'],
    ['성수1가제1동', '성수1가1동'],
    ['익선', '익선동'],
    ['서울', '서울'],
    ['전주', '전주시'],
    ['jeju', '제주'],
    ['제주도', '제주'],
    ['慶州', '경주시'],
    ['キョンジュ', '경주시'],
    ['해운대', '해운대역'],
    ['홍대', '홍대입구역'],
    ['홍대역', '홍대입구역'],
    ['弘大入口駅', '홍대입구역'],
    ['hongik university', '홍대입구역'],
    ['gangnam station', '강남역'],
    ['강남역 근처', '강남역'],
    ['북촌', '북촌'],
    ['월정리', '월정리'],
    ['서울 종로구 익선동', '익선동'],
  ])('ranks first for %s: %s', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each(['부산 시청', '부산시청', 'busan city hall'])(
    'searches inside the area in %s',
    (query) => {
      expect(search(query)).toMatchObject([{ name: { ko: '시청역' }, lines: ['부산 1호선'] }]);
    },
  );

  it('orders places of the same name nearest first', () => {
    expect(search('중구', BUSAN)[0].areaNames[0].ko).toBe('부산');
  });
});

describe('libraries', () => {
  it.each(['푸른음', 'ㅍㄹㅇㅇㄷㅅㄱ', '른음악', 'pureun so', 'archive', 'プルン音'])(
    'finds a library by the name or a part of it: %s',
    (query) => {
      expect(searchLibraryIds(query)).toEqual(['music']);
    },
  );

  it.each(['한옥', '한옥 도서관', 'hanok', '韓屋', '韩屋'])('lists a kind for %s', (query) => {
    expect(searchLibraryIds(query)).toEqual(['seoul-hanok', 'jeonju-hanok']);
  });

  it('orders the libraries of a kind nearest first', () => {
    expect(searchLibraryIds('한옥', BUSAN)).toEqual(['jeonju-hanok', 'seoul-hanok']);
  });

  it.each(['전주 한옥', '전주 도서관'])('limits libraries to the area in %s', (query) => {
    expect(searchLibraryIds(query)).toEqual(['jeonju-hanok']);
  });

  it('lists a library once when both its name and its kind match', () => {
    expect(searchLibraryIds('음악')).toEqual(['music']);
  });
});

describe('limits', () => {
  it.each(['', '   ', '.*', '📚', 'zzzz', '\0', '서울.'.repeat(10_000).replace('서', 'x')])(
    'returns nothing for unmatched input %#',
    (query) => {
      expect(search(query)).toEqual([]);
    },
  );

  it('returns at most MAX_RESULT_COUNT results', () => {
    expect(search('ㅅ')).toHaveLength(MAX_RESULT_COUNT);
  });
});
