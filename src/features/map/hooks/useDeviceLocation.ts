import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/adapters/context';
import type { LocationAdapter, LocationPermission } from '@/adapters/types';
import { isInKorea, type Coordinate } from '@/domain/geo';
import { useOriginStore } from '@/stores/originStore';

export type LocationProblem = 'denied' | 'blocked' | 'unavailable' | 'outsideKorea';

export type LocationOutcome =
  { coordinate: Coordinate; problem?: undefined } | { problem: LocationProblem };

export interface DeviceLocation {
  problem: LocationProblem | undefined;
  isLocating: boolean;
  /** Asks for the permission if the system still allows that. Never rejects. */
  locateDevice: () => Promise<LocationOutcome>;
}

async function readLocation(
  location: LocationAdapter,
  promptedPermissions: LocationPermission[],
): Promise<LocationOutcome> {
  try {
    let permission = await location.getPermission();
    if (promptedPermissions.includes(permission)) {
      permission = await location.requestPermission();
    }
    if (permission !== 'granted') {
      return { problem: permission === 'blocked' ? 'blocked' : 'denied' };
    }
    const coordinate = await location.getPosition();
    return isInKorea(coordinate) ? { coordinate } : { problem: 'outsideKorea' };
  } catch {
    return { problem: 'unavailable' };
  }
}

/** Keeps `deviceCoordinate` of the origin store current: at launch, on foreground and on demand. */
export function useDeviceLocation(): DeviceLocation {
  const { location } = useAdapters();
  const [problem, setProblem] = useState<LocationProblem>();
  const [isLocating, setIsLocating] = useState(false);
  const pendingOutcomeRef = useRef<Promise<LocationOutcome> | null>(null);

  const updateLocation = useCallback(
    (promptedPermissions: LocationPermission[]) => {
      pendingOutcomeRef.current ??= readLocation(location, promptedPermissions).then((outcome) => {
        pendingOutcomeRef.current = null;
        useOriginStore.setState({ deviceCoordinate: outcome.problem ? null : outcome.coordinate });
        setProblem(outcome.problem);
        setIsLocating(false);
        return outcome;
      });
      return pendingOutcomeRef.current;
    },
    [location],
  );

  const handleForeground = useEffectEvent(() => {
    // On Android, a request with location services off opens a system dialog, and closing that
    // dialog is itself a return to the foreground.
    if (problem !== 'unavailable') {
      void updateLocation([]);
    }
  });

  useEffect(() => {
    void updateLocation(['undetermined']);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        handleForeground();
      }
    });
    return () => subscription.remove();
  }, [updateLocation]);

  function locateDevice(): Promise<LocationOutcome> {
    setIsLocating(true);
    return updateLocation(['undetermined', 'denied']);
  }

  return { problem, isLocating, locateDevice };
}
