import type { LocalizedText, Region } from '../../src/domain/library';

// Every name in this file is model-labelled: no source file has these forms.

/** The official name (as in the boundary file), then the short Korean, English and hanja names. */
export const REGION_NAMES: Record<Region, [string, string, string, string]> = {
  seoul: ['서울특별시', '서울', 'Seoul', '首爾'],
  busan: ['부산광역시', '부산', 'Busan', '釜山'],
  daegu: ['대구광역시', '대구', 'Daegu', '大邱'],
  incheon: ['인천광역시', '인천', 'Incheon', '仁川'],
  gwangju: ['광주광역시', '광주', 'Gwangju', '光州'],
  daejeon: ['대전광역시', '대전', 'Daejeon', '大田'],
  ulsan: ['울산광역시', '울산', 'Ulsan', '蔚山'],
  sejong: ['세종특별자치시', '세종', 'Sejong', '世宗'],
  gyeonggi: ['경기도', '경기', 'Gyeonggi', '京畿道'],
  gangwon: ['강원특별자치도', '강원', 'Gangwon', '江原道'],
  chungbuk: ['충청북도', '충북', 'Chungbuk', '忠清北道'],
  chungnam: ['충청남도', '충남', 'Chungnam', '忠清南道'],
  jeonbuk: ['전북특별자치도', '전북', 'Jeonbuk', '全羅北道'],
  jeonnam: ['전라남도', '전남', 'Jeonnam', '全羅南道'],
  gyeongbuk: ['경상북도', '경북', 'Gyeongbuk', '慶尚北道'],
  gyeongnam: ['경상남도', '경남', 'Gyeongnam', '慶尚南道'],
  jeju: ['제주특별자치도', '제주', 'Jeju', '濟州'],
};

export const SEOUL_JAPANESE_NAME = 'ソウル';

/** Former and colloquial names, by `type:Korean name`. */
export const EXTRA_ALIASES: Record<string, string[] | undefined> = {
  'region:서울': ['서울시'],
  'region:부산': ['부산시', 'Pusan', 'プサン'],
  'region:대구': ['대구시', 'テグ'],
  'region:인천': ['인천시', 'インチョン'],
  'region:광주': ['クァンジュ'],
  'region:대전': ['대전시', 'テジョン'],
  'region:울산': ['울산시', 'ウルサン'],
  'region:세종': ['세종시', 'セジョン'],
  'region:경기': ['Gyeonggi-do', 'キョンギ道'],
  'region:강원': ['강원도', 'Gangwon-do', 'カンウォン道'],
  'region:충북': ['Chungcheongbuk-do', 'North Chungcheong'],
  'region:충남': ['Chungcheongnam-do', 'South Chungcheong'],
  'region:전북': ['전라북도', 'Jeollabuk-do', 'North Jeolla'],
  'region:전남': ['Jeollanam-do', 'South Jeolla'],
  'region:경북': ['Gyeongsangbuk-do', 'North Gyeongsang'],
  'region:경남': ['Gyeongsangnam-do', 'South Gyeongsang'],
  'region:제주': ['제주도', 'Jeju-do', 'Jeju Island', 'チェジュ島', '済州島', '济州岛'],
  'district:강화군': ['강화도'],
  'city:거제시': ['거제도'],
  'district:울릉군': ['울릉도'],
  'station:홍대입구': ['홍대', 'Hongdae', '弘大', 'ホンデ'],
  'station:고속터미널': ['고터', '강남터미널'],
  'station:디지털미디어시티': ['DMC'],
  'neighborhood:북촌': ['북촌한옥마을', 'Bukchon Hanok Village'],
  'neighborhood:인사동': ['仁寺洞', 'インサドン'],
  'neighborhood:삼청동': ['三清洞', 'サムチョンドン'],
  'neighborhood:익선동': ['益善洞', 'イクソンドン'],
  'neighborhood:연남동': ['延南洞', 'ヨンナムドン'],
  'neighborhood:성수동': ['聖水洞', '圣水洞', 'ソンスドン'],
};

/** Well-known quarters that are not official areas, by the legal 동 or 리 at their center. */
export const QUARTER_NAMES: Record<string, Required<LocalizedText> | undefined> = {
  '종로구 가회동': { ko: '북촌', en: 'Bukchon', ja: '北村', zh: '北村' },
  '종로구 통인동': { ko: '서촌', en: 'Seochon', ja: '西村', zh: '西村' },
  '종로구 동숭동': { ko: '대학로', en: 'Daehangno', ja: '大学路', zh: '大学路' },
  '수영구 광안동': { ko: '광안리', en: 'Gwangalli', ja: '広安里', zh: '广安里' },
  '파주시 법흥리': { ko: '헤이리', en: 'Heyri', ja: 'ヘイリ', zh: 'Heyri' },
};

const HANJA_PAIRS = `
  수원시 水原市 성남시 城南市 의정부시 議政府市 안양시 安養市 부천시 富川市 광명시 光明市 평택시 平澤市
  동두천시 東豆川市 안산시 安山市 고양시 高陽市 과천시 果川市 구리시 九里市 남양주시 南楊州市 오산시 烏山市
  시흥시 始興市 군포시 軍浦市 의왕시 義王市 하남시 河南市 용인시 龍仁市 파주시 坡州市 이천시 利川市
  안성시 安城市 김포시 金浦市 화성시 華城市 광주시 廣州市 양주시 楊州市 포천시 抱川市 여주시 驪州市
  춘천시 春川市 원주시 原州市 강릉시 江陵市 동해시 東海市 태백시 太白市 속초시 束草市 삼척시 三陟市
  청주시 清州市 충주시 忠州市 제천시 堤川市 천안시 天安市 공주시 公州市 보령시 保寧市 아산시 牙山市
  서산시 瑞山市 논산시 論山市 계룡시 鷄龍市 당진시 唐津市 전주시 全州市 군산시 群山市 익산시 益山市
  정읍시 井邑市 남원시 南原市 김제시 金堤市 목포시 木浦市 여수시 麗水市 순천시 順天市 나주시 羅州市
  광양시 光陽市 포항시 浦項市 경주시 慶州市 김천시 金泉市 안동시 安東市 구미시 龜尾市 영주시 榮州市
  영천시 永川市 상주시 尚州市 문경시 聞慶市 경산시 慶山市 창원시 昌原市 진주시 晉州市 통영시 統營市
  사천시 泗川市 김해시 金海市 밀양시 密陽市 거제시 巨濟市 양산시 梁山市 제주시 濟州市 서귀포시 西歸浦市
  가평군 加平郡 양평군 楊平郡 강화군 江華郡 평창군 平昌郡 양양군 襄陽郡 인제군 麟蹄郡 부여군 扶餘郡
  담양군 潭陽郡 남해군 南海郡 기장군 機張郡 울릉군 鬱陵郡
  종로구 鍾路區 용산구 龍山區 성동구 城東區 광진구 廣津區 동대문구 東大門區 중랑구 中浪區 성북구 城北區
  강북구 江北區 도봉구 道峰區 노원구 蘆原區 은평구 恩平區 서대문구 西大門區 마포구 麻浦區 양천구 陽川區
  강서구 江西區 구로구 九老區 금천구 衿川區 영등포구 永登浦區 동작구 銅雀區 관악구 冠岳區 서초구 瑞草區
  강남구 江南區 송파구 松坡區 강동구 江東區 중구 中區 동구 東區 서구 西區 남구 南區 북구 北區
  해운대구 海雲臺區 영도구 影島區 부산진구 釜山鎮區 동래구 東萊區 수영구 水營區 수성구 壽城區 유성구 儒城區
  분당구 盆唐區
`;

/** Traditional characters for every 시 and for the most visited 군 and 구. */
export const MUNICIPALITY_HANJA = new Map(
  [...HANJA_PAIRS.matchAll(/(\S+) (\S+)/g)].map(([, ko, hanja]) => [ko, hanja]),
);
