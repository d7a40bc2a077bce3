import type BottomSheet from '@gorhom/bottom-sheet';
import { type RefObject, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import type { Coordinate } from '@/domain/geo';
import type { LocalizedText } from '@/domain/library';
import type { SearchResult } from '@/domain/locationSearch';
import { STREET_ZOOM } from '@/domain/mapTiles';
import { usePaneLayout } from '@/hooks/useLayout';
import { useFormatters } from '@/i18n/useFormatters';
import { useDetailPane } from '@/navigation/useDetailPane';
import { getDataset } from '@/stores/datasetStore';
import { useOriginStore } from '@/stores/originStore';
import { showToast } from '@/stores/toastStore';

import { type LocationProblem, useDeviceLocation } from './useDeviceLocation';
import { type MapLayout, SHEET_INDEXES, useMapLayout } from './useMapLayout';
import { type MapViewport, useMapViewport } from './useMapViewport';
import { type NearbyLibraries, useNearbyLibraries } from './useNearbyLibraries';

const REGION_FRAMED_COUNT = 8;

export interface MapScreenState {
  layout: MapLayout;
  nearby: NearbyLibraries;
  viewport: MapViewport;
  sheetRef: RefObject<BottomSheet | null>;
  listTitle: string;
  searchedName: string | undefined;
  /** Absent once the user has followed the banner's advice and searched. */
  bannerProblem: LocationProblem | undefined;
  isLocating: boolean;
  /** Absent on a narrow screen, where the detail covers the map and the list. */
  selectedLibraryId: string | undefined;
  openLibrary: (libraryId: string) => void;
  openLibraryFromList: (libraryId: string) => void;
  closeLibrary: () => void;
  showSearchResult: (result: SearchResult) => void;
  searchVisibleArea: () => void;
  showDeviceLocation: () => void;
  openLocationSettings: () => void;
}

export function useMapScreen(): MapScreenState {
  const { t } = useTranslation(['map', 'common']);
  const { localize } = useFormatters();
  const { location } = useAdapters();
  const { isWide } = usePaneLayout();
  const layout = useMapLayout();
  const nearby = useNearbyLibraries();
  const viewport = useMapViewport(layout, nearby.matchingLibraries);
  const { problem, isLocating, locateDevice } = useDeviceLocation();
  const { selection, openDetail, closeDetail } = useDetailPane('LibraryDetail');
  const { deviceCoordinate, searchedCoordinate } = useOriginStore();
  const [placeName, setPlaceName] = useState<LocalizedText>();
  const sheetRef = useRef<BottomSheet>(null);
  /** Counts the user's choices of origin, so that a slow position cannot undo a later one. */
  const originChoiceCountRef = useRef(0);

  function setSearchedOrigin(coordinate: Coordinate | null, name?: LocalizedText): void {
    originChoiceCountRef.current += 1;
    useOriginStore.setState({ searchedCoordinate: coordinate });
    setPlaceName(name);
  }

  const hasDeviceCoordinate = deviceCoordinate !== null;
  const followDevice = useEffectEvent(() => {
    if (deviceCoordinate && !searchedCoordinate && !viewport.isExploring) {
      viewport.frameOrigin(deviceCoordinate);
    }
  });
  useEffect(() => followDevice(), [hasDeviceCoordinate]);

  const { exploreAt } = viewport;
  const openLibrary = useCallback((libraryId: string) => openDetail({ libraryId }), [openDetail]);
  const openLibraryFromList = useCallback(
    (libraryId: string) => {
      const library = getDataset().libraries.find(({ id }) => id === libraryId);
      // On a narrow screen the detail covers the map, which should be unchanged on return.
      if (library && isWide) exploreAt({ lat: library.lat, lng: library.lng });
      openLibrary(libraryId);
    },
    [exploreAt, isWide, openLibrary],
  );

  function showSearchResult({ id, type, name, lat, lng }: SearchResult): void {
    sheetRef.current?.snapToIndex(SHEET_INDEXES.half);
    if (type === 'library') {
      exploreAt({ lat, lng }, STREET_ZOOM);
      openLibrary(id);
    } else {
      setSearchedOrigin({ lat, lng }, name);
      viewport.frameOrigin({ lat, lng }, type === 'region' ? REGION_FRAMED_COUNT : undefined);
    }
  }

  function openLocationSettings(): void {
    location.openSettings().catch(() => showToast({ message: t('location.settingsFailed') }));
  }

  async function showDeviceLocation(): Promise<void> {
    const choiceCount = originChoiceCountRef.current;
    const outcome = await locateDevice();
    if (choiceCount !== originChoiceCountRef.current) return;
    if (outcome.problem) {
      const action = { label: t('location.actions.blocked'), onPress: openLocationSettings };
      showToast({
        message: t(`location.failures.${outcome.problem}`),
        action: outcome.problem === 'blocked' ? action : undefined,
      });
    } else {
      setSearchedOrigin(null);
      sheetRef.current?.snapToIndex(SHEET_INDEXES.half);
      viewport.frameOrigin(outcome.coordinate);
    }
  }

  const searchedName = placeName && localize(placeName);
  function getListTitle(): string {
    if (searchedName) return t('list.nearPlace', { name: searchedName });
    if (searchedCoordinate) return t('list.nearArea');
    return t(deviceCoordinate ? 'list.nearDevice' : 'list.nearCapital');
  }

  return {
    layout,
    nearby,
    viewport,
    sheetRef,
    listTitle: getListTitle(),
    searchedName,
    bannerProblem: searchedCoordinate ? undefined : problem,
    isLocating,
    selectedLibraryId: isWide ? selection?.libraryId : undefined,
    openLibrary,
    openLibraryFromList,
    closeLibrary: closeDetail,
    showSearchResult,
    searchVisibleArea: () => setSearchedOrigin(viewport.camera.center),
    showDeviceLocation: () => void showDeviceLocation(),
    openLocationSettings,
  };
}
