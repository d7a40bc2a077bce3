import type { Coordinate } from './geo';
import type { Language } from './library';

export const MAP_APPS = ['naver', 'kakao', 'google'] as const;
export type MapApp = (typeof MAP_APPS)[number];

export const TRAVEL_MODES = ['transit', 'walk', 'car'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

export interface Destination extends Coordinate {
  /** The Korean name, which is the one that Korean map apps and signs use. */
  name: string;
}

/** This app's bundle identifier and application id, which Naver Map requires of its caller. */
const APP_ID = 'app.chaekgil';

/**
 * A map app is installed when one of its URLs can be opened. An https URL always can, so Google
 * Maps is detected by its iOS and Android schemes. plugins/withMapAppQueries.js declares them all.
 */
const DETECTION_URLS: Record<MapApp, string[]> = {
  naver: ['nmap://route/public'],
  kakao: ['kakaomap://route'],
  google: ['comgooglemaps://', 'google.navigation:q=0,0'],
};

const NAVER_MODES: Record<TravelMode, string> = { transit: 'public', walk: 'walk', car: 'car' };
const KAKAO_MODES: Record<TravelMode, string> = {
  transit: 'publictransit',
  walk: 'foot',
  car: 'car',
};

export async function findInstalledMapApps(
  canOpenUrl: (url: string) => Promise<boolean>,
): Promise<MapApp[]> {
  const results = await Promise.all(
    MAP_APPS.map((app) => Promise.all(DETECTION_URLS[app].map((url) => canOpenUrl(url)))),
  );
  return MAP_APPS.filter((_, index) => results[index].includes(true));
}

/** Opens the app when it is installed. Google has no walking or driving routes in Korea. */
function buildGoogleUrl({ lat, lng }: Destination): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=transit`;
}

function buildKakaoWebUrl({ name, lat, lng }: Destination): string {
  // Kakao splits the path on commas and slashes and documents no way to escape them.
  const label = name.replace(/\s*[,/]\s*/g, ' ').trim();
  return `https://map.kakao.com/link/to/${encodeURIComponent(label)},${lat},${lng}`;
}

/** Every URL leaves out the origin, so the map app starts from the current location. */
export function buildAppUrl(app: MapApp, destination: Destination, mode: TravelMode): string {
  const { name, lat, lng } = destination;
  switch (app) {
    case 'naver':
      return (
        `nmap://route/${NAVER_MODES[mode]}?dlat=${lat}&dlng=${lng}` +
        `&dname=${encodeURIComponent(name)}&appname=${APP_ID}`
      );
    case 'kakao':
      return `kakaomap://route?ep=${lat},${lng}&by=${KAKAO_MODES[mode]}`;
    case 'google':
      return buildGoogleUrl(destination);
  }
}

/** Returns undefined for Naver Map, which documents no web URL for directions. */
export function buildWebUrl(app: MapApp, destination: Destination): string | undefined {
  if (app === 'naver') {
    return undefined;
  }
  return app === 'kakao' ? buildKakaoWebUrl(destination) : buildGoogleUrl(destination);
}

/** The page to open when no map app can. Kakao's is more complete, but is in Korean only. */
export function buildFallbackUrl(destination: Destination, language: Language): string {
  return language === 'ko' ? buildKakaoWebUrl(destination) : buildGoogleUrl(destination);
}
