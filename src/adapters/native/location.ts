import * as Linking from 'expo-linking';
import * as Location from 'expo-location';

import type { LocationAdapter, LocationPermission } from '../types';

const LAST_POSITION_MAX_AGE_MS = 120_000;
const POSITION_TIMEOUT_MS = 15_000;

/** Approximate location counts as granted: it is enough to sort libraries by distance. */
function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) {
    return 'granted';
  }
  if (response.status === 'undetermined') {
    return 'undetermined';
  }
  return response.canAskAgain ? 'denied' : 'blocked';
}

/** expo-location has no timeout option, and can wait indefinitely indoors. */
function getCurrentPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationAdapter = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  getPosition: async () => {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: LAST_POSITION_MAX_AGE_MS })) ??
      (await getCurrentPosition());
    return { lat: coords.latitude, lng: coords.longitude };
  },
  openSettings: () => Linking.openSettings(),
};
