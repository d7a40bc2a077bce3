import type { en } from '@/i18n/locales/en';

type CreditStrings = (typeof en)['settings']['credits'];

export interface Credit {
  /** A dataset's or a project's own name, which is not translated. */
  name: string;
  publisher?: keyof CreditStrings['publishers'];
  /** The repository that collected the data, where there is no publisher. */
  repository?: string;
  license?: string;
  url: string;
}

const PUBLIC_DATA_URL = 'https://www.data.go.kr';
const SEOUL_DATA_URL = 'https://data.seoul.go.kr';

const DATA4LIBRARY: Credit = {
  name: '도서관 정보나루',
  publisher: 'nationalLibrary',
  url: 'https://www.data4library.kr',
};

const TOUR_API: Credit = {
  name: 'TourAPI',
  publisher: 'tourismOrganization',
  url: 'https://api.visitkorea.or.kr',
};

function createRepositoryCredit(name: string, repository: string, license = 'MIT'): Credit {
  return { name, license, url: `https://github.com/${repository}` };
}

export const CREDIT_GROUPS: { id: keyof CreditStrings['groups']; credits: Credit[] }[] = [
  {
    id: 'libraries',
    credits: [
      {
        name: '전국도서관, 전국주차장정보 표준데이터',
        publisher: 'publicDataPortal',
        url: PUBLIC_DATA_URL,
      },
      DATA4LIBRARY,
      TOUR_API,
      { name: '공공도서관 현황정보, 문화공간 정보', publisher: 'seoul', url: SEOUL_DATA_URL },
    ],
  },
  {
    id: 'outings',
    credits: [
      { name: '문화행사 정보', publisher: 'seoul', url: SEOUL_DATA_URL },
      {
        name: '서울 구립도서관 프로그램',
        repository: 'Jaybleee/seoulkidscafe',
        url: 'https://github.com/Jaybleee/seoulkidscafe',
      },
      { name: '부산광역시 문화포털', publisher: 'busan', url: PUBLIC_DATA_URL },
      { name: '공연·전시 정보', publisher: 'culturePortal', url: 'https://www.culture.go.kr' },
      {
        name: '전국박물관미술관정보표준데이터',
        publisher: 'publicDataPortal',
        url: PUBLIC_DATA_URL,
      },
      TOUR_API,
    ],
  },
  { id: 'books', credits: [DATA4LIBRARY] },
  {
    id: 'map',
    credits: [
      {
        name: '© OpenStreetMap contributors',
        license: 'ODbL 1.0',
        url: 'https://www.openstreetmap.org/copyright',
      },
      { name: 'Natural Earth', url: 'https://www.naturalearthdata.com' },
      { name: '© OpenMapTiles', url: 'https://openmaptiles.org' },
      {
        name: '행정구역 경계 (2026)',
        publisher: 'statistics',
        license: 'KOGL Type 1',
        url: 'https://sgis.kostat.go.kr',
      },
      createRepositoryCredit('vuski/admdongkor', 'vuski/admdongkor', 'CC BY 4.0'),
      { name: '역 위치와 이름', publisher: 'railOperators', url: PUBLIC_DATA_URL },
      {
        name: '도시철도 역사, 버스 정류장과 노선',
        publisher: 'publicDataPortal',
        url: PUBLIC_DATA_URL,
      },
      { name: '버스 정류소와 노선', publisher: 'seoul', url: SEOUL_DATA_URL },
    ],
  },
  {
    id: 'fonts',
    credits: [
      createRepositoryCredit('Gowun Batang', 'yangheeryu/Gowun-Batang', 'SIL OFL 1.1'),
      createRepositoryCredit('Lora', 'cyrealtype/Lora-Cyrillic', 'SIL OFL 1.1'),
      createRepositoryCredit('Pretendard', 'orioncactus/pretendard', 'SIL OFL 1.1'),
      { name: 'Hugeicons', license: 'MIT', url: 'https://hugeicons.com' },
    ],
  },
  {
    id: 'software',
    credits: [
      createRepositoryCredit('React Native', 'facebook/react-native'),
      createRepositoryCredit('Expo', 'expo/expo'),
      createRepositoryCredit('React Navigation', 'react-navigation/react-navigation'),
      createRepositoryCredit('Reanimated', 'software-mansion/react-native-reanimated'),
      createRepositoryCredit('Gesture Handler', 'software-mansion/react-native-gesture-handler'),
      createRepositoryCredit('react-native-svg', 'software-mansion/react-native-svg'),
      createRepositoryCredit('react-native-maps', 'react-native-maps/react-native-maps'),
      createRepositoryCredit('react-native-mmkv', 'mrousavy/react-native-mmkv'),
      createRepositoryCredit('react-native-sortables', 'MatiPl01/react-native-sortables'),
      createRepositoryCredit('react-native-view-shot', 'gre/react-native-view-shot'),
      createRepositoryCredit('Bottom Sheet', 'gorhom/react-native-bottom-sheet'),
      createRepositoryCredit('FlashList', 'Shopify/flash-list'),
      createRepositoryCredit('NetInfo', 'react-native-netinfo/react-native-netinfo'),
      createRepositoryCredit('TanStack Query', 'TanStack/query'),
      createRepositoryCredit('Zustand', 'pmndrs/zustand'),
      createRepositoryCredit('i18next', 'i18next/i18next'),
      createRepositoryCredit('Axios', 'axios/axios'),
      createRepositoryCredit('Valibot', 'open-circle/valibot'),
      createRepositoryCredit('fflate', '101arrowz/fflate'),
    ],
  },
];
