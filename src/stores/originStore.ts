import { create } from 'zustand';

import { type Coordinate, SEOUL_CENTER } from '@/domain/geo';

interface OriginState {
  /** The device's position, when it is known and in Korea. */
  deviceCoordinate: Coordinate | null;
  /** The point that the user searched for or panned to. It takes precedence. */
  searchedCoordinate: Coordinate | null;
}

/** The Map screen writes this store; every screen measures distances from it. */
export const useOriginStore = create<OriginState>(() => ({
  deviceCoordinate: null,
  searchedCoordinate: null,
}));

export function useOrigin(): Coordinate {
  return useOriginStore(
    (state) => state.searchedCoordinate ?? state.deviceCoordinate ?? SEOUL_CENTER,
  );
}
