import type { LocationAdapter, LocationPermission } from '@/adapters/types';
import type { Coordinate } from '@/domain/geo';

function getPosition(): Promise<Coordinate> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { timeout: 15_000 },
    ),
  );
}

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

export const location: LocationAdapter = {
  getPermission,
  getPosition,
  // A browser prompts when a position is requested.
  requestPermission: () =>
    getPosition().then(
      () => 'granted',
      (error: GeolocationPositionError) =>
        error.code === error.PERMISSION_DENIED ? 'denied' : 'granted',
    ),
  openSettings: async () => window.alert('Allow location in the site settings of the browser.'),
};
