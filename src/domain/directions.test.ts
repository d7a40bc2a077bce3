import { buildAppUrl, buildFallbackUrl, buildWebUrl, findInstalledMapApps } from './directions';

const destination = { name: '숲 도서관', lat: 37.5, lng: 127.25 };
const ENCODED_NAME = '%EC%88%B2%20%EB%8F%84%EC%84%9C%EA%B4%80';
const GOOGLE_URL =
  'https://www.google.com/maps/dir/?api=1&destination=37.5,127.25&travelmode=transit';
const NAVER_QUERY = `dlat=37.5&dlng=127.25&dname=${ENCODED_NAME}&appname=app.chaekgil`;

describe('buildAppUrl', () => {
  it.each([
    ['naver', 'transit', `nmap://route/public?${NAVER_QUERY}`],
    ['naver', 'walk', `nmap://route/walk?${NAVER_QUERY}`],
    ['naver', 'car', `nmap://route/car?${NAVER_QUERY}`],
    ['kakao', 'transit', 'kakaomap://route?ep=37.5,127.25&by=publictransit'],
    ['kakao', 'walk', 'kakaomap://route?ep=37.5,127.25&by=foot'],
    ['kakao', 'car', 'kakaomap://route?ep=37.5,127.25&by=car'],
    ['google', 'transit', GOOGLE_URL],
    ['google', 'walk', GOOGLE_URL],
  ] as const)('builds the %s URL for %s', (app, mode, expectedUrl) => {
    expect(buildAppUrl(app, destination, mode)).toBe(expectedUrl);
  });

  it('keeps query syntax in a name inside the dname parameter', () => {
    const name = 'A&dlat=0 #1?';

    const url = buildAppUrl('naver', { ...destination, name }, 'walk');

    expect(new URL(url).searchParams.get('dname')).toBe(name);
  });
});

describe('buildWebUrl', () => {
  it('replaces commas and slashes in a Kakao label', () => {
    expect(buildWebUrl('kakao', { ...destination, name: 'Books, Art/Music' })).toBe(
      'https://map.kakao.com/link/to/Books%20Art%20Music,37.5,127.25',
    );
  });

  it('returns undefined for Naver Map', () => {
    expect(buildWebUrl('naver', destination)).toBeUndefined();
  });
});

describe('buildFallbackUrl', () => {
  it('uses Kakao in Korean', () => {
    expect(buildFallbackUrl(destination, 'ko')).toBe(
      `https://map.kakao.com/link/to/${ENCODED_NAME},37.5,127.25`,
    );
  });

  it.each(['en', 'ja', 'zh'] as const)('uses Google in %s', (language) => {
    expect(buildFallbackUrl(destination, language)).toBe(GOOGLE_URL);
  });
});

describe('findInstalledMapApps', () => {
  it.each([
    [['https'], []],
    [
      ['nmap', 'kakaomap'],
      ['naver', 'kakao'],
    ],
    [['comgooglemaps'], ['google']],
    [['google.navigation'], ['google']],
  ])('with handlers for %j returns %j', async (schemes, expectedApps) => {
    const canOpenUrl = async (url: string) => schemes.includes(url.split(':')[0]);

    expect(await findInstalledMapApps(canOpenUrl)).toEqual(expectedApps);
  });
});
