import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TwoPane } from '@/components/TwoPane';
import { LibraryDetail } from '@/features/library/LibraryDetail';

import { FilterChips } from './components/FilterChips';
import { LibraryMap } from './components/LibraryMap';
import { LocationBanner } from './components/LocationBanner';
import { MapActions } from './components/MapActions';
import { MapSearch } from './components/MapSearch';
import { NearbySheet } from './components/NearbySheet';
import { SHEET_INDEXES } from './hooks/useMapLayout';
import { useMapScreen } from './hooks/useMapScreen';
import { useSheetPosition } from './hooks/useSheetPosition';

export function MapScreen(): ReactElement {
  const { t } = useTranslation('map');
  const { layout, nearby, viewport, sheetRef, selectedLibraryId, ...screen } = useMapScreen();
  const { mapRef } = viewport;
  const { sideInset } = layout;
  const { sheetTop, animatedIndex, sheetIndex } = useSheetPosition(layout.halfSheetTop);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const coveredHeight = layout.snapPoints[Math.min(sheetIndex, SHEET_INDEXES.half)];
  const mapPadding = useMemo(
    () => ({ ...layout.padding, bottom: coveredHeight }),
    [layout.padding, coveredHeight],
  );

  return (
    <TwoPane
      detail={
        selectedLibraryId && (
          <LibraryDetail
            key={selectedLibraryId}
            libraryId={selectedLibraryId}
            onClose={screen.closeLibrary}
          />
        )
      }
      emptyDetail={{
        illustration: 'library',
        title: t('emptyDetail.title'),
        message: t('emptyDetail.message'),
      }}
    >
      {/* A collapsable view would detach the native map each time `aria-hidden` changes. */}
      <View aria-hidden={isSearchOpen} collapsable={false} style={StyleSheet.absoluteFill}>
        <LibraryMap
          ref={mapRef}
          camera={viewport.camera}
          libraries={nearby.pinnedLibraries}
          padding={mapPadding}
          searchedName={screen.searchedName}
          selectedLibraryId={selectedLibraryId}
          sheetTop={sheetTop}
          onCameraSettled={viewport.handleCameraSettled}
          onClusterPress={viewport.exploreAt}
          onLibraryPress={screen.openLibrary}
        />
        <View style={[StyleSheet.absoluteFill, styles.safeArea, { marginHorizontal: sideInset }]}>
          <View
            style={[styles.controls, { top: layout.controlsTop }]}
            onLayout={layout.handleControlsLayout}
          >
            <FilterChips filters={nearby.filters} onToggle={nearby.toggleFilter} />
            {screen.bannerProblem && (
              <LocationBanner
                problem={screen.bannerProblem}
                onLocate={screen.showDeviceLocation}
                onOpenSettings={screen.openLocationSettings}
              />
            )}
          </View>
          <MapActions
            sheetTop={sheetTop}
            minSheetTop={layout.halfSheetTop}
            canSearchArea={viewport.isAwayFromOrigin}
            isLocating={screen.isLocating}
            onSearchArea={screen.searchVisibleArea}
            onLocate={screen.showDeviceLocation}
          />
          <NearbySheet
            sheetRef={sheetRef}
            sheetTop={sheetTop}
            animatedIndex={animatedIndex}
            snapPoints={layout.snapPoints}
            isExpanded={sheetIndex === SHEET_INDEXES.expanded}
            title={screen.listTitle}
            libraries={nearby.nearestLibraries}
            selectedLibraryId={selectedLibraryId}
            onLibraryPress={screen.openLibraryFromList}
            onClearFilters={nearby.clearFilters}
          />
        </View>
      </View>
      <MapSearch
        sideInset={sideInset}
        top={layout.searchTop}
        isOpen={isSearchOpen}
        onOpenChange={setIsSearchOpen}
        onSelect={screen.showSearchResult}
      />
    </TwoPane>
  );
}

const styles = StyleSheet.create({
  safeArea: { pointerEvents: 'box-none' },
  controls: { left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0 },
});
