import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import Restaurant01Icon from '@hugeicons/core-free-icons/Restaurant01Icon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { NearbyPlace } from '@/api/places';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RequestErrorView } from '@/components/RequestErrorView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { Touchable } from '@/components/Touchable';
import {
  createPlaceStop,
  getAddStopError,
  getStopCoordinate,
  NEARBY_RADIUS_METERS,
  PLACE_CATEGORIES,
  type Stop,
} from '@/domain/course';
import { joinParts } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';
import { useNearbyPlaces } from '@/queries/useNearbyPlaces';
import { createThemedStyles, spacing } from '@/themes';

import { useCourseFormatters } from '../hooks/useCourseFormatters';

const FILTERS = ['all', ...PLACE_CATEGORIES] as const;
const CATEGORY_ICONS = { restaurant: Restaurant01Icon, attraction: Camera01Icon };
const MAX_PLACE_COUNT = 30;
const SKELETON_WIDTHS = ['50%', '65%', '40%', '55%', '45%'] as const;
/** Keeps the sheet from shrinking while a filter loads or finds little. */
const MIN_HEIGHT_RATIO = 0.45;

function PlaceRow({ place, onPress }: { place: NearbyPlace; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('courses');
  const { formatDistance } = useFormatters();
  return (
    <Touchable testID="place-row" hasHaptic style={styles.row} onPress={onPress}>
      <Icon glyph={CATEGORY_ICONS[place.category]} size={22} color="textMuted" />
      <View style={styles.rowText}>
        <AppText variant="subheading">{place.name}</AppText>
        <AppText variant="caption" color="textMuted" isTabular>
          {joinParts(t(`stop.${place.category}`), formatDistance(place.distanceMeters))}
        </AppText>
        {place.address !== '' && (
          <AppText variant="small" color="textMuted" numberOfLines={1}>
            {place.address}
          </AppText>
        )}
      </View>
      <Icon glyph={PlusSignIcon} color="primary" />
    </Touchable>
  );
}

function PlaceSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={22} height={22} />
          <View style={[styles.rowText, styles.skeletonText]}>
            <SkeletonBlock width={width} height={18} />
            <SkeletonBlock width="30%" height={12} />
            <SkeletonBlock width="70%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

interface PlacePickerProps {
  originStop: Stop;
  stops: readonly Stop[];
  onAdd: (stop: Stop) => void;
  onClose: () => void;
}

function PlacePicker({ originStop, stops, onAdd, onClose }: PlacePickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('courses');
  const minHeight = useWindowDimensions().height * MIN_HEIGHT_RATIO;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useNearbyPlaces(
    getStopCoordinate(originStop),
    filter === 'all' ? undefined : filter,
  );
  const places = query.data
    ?.filter((place) => getAddStopError(stops, createPlaceStop(place)) !== 'duplicate')
    .slice(0, MAX_PLACE_COUNT);

  function renderResults(): ReactElement | ReactElement[] {
    if (!places) {
      return query.isError ? (
        <RequestErrorView error={query.error} style={styles.state} onRetry={query.refetch} />
      ) : (
        <PlaceSkeleton />
      );
    }
    if (places.length === 0) {
      return (
        <StateView
          illustration="places"
          message={t(`addStop.empty.${filter}`)}
          action={
            filter === 'all'
              ? { label: t('addStop.backToCourse'), onPress: onClose }
              : { label: t('addStop.showAll'), onPress: () => setFilter('all') }
          }
          style={styles.state}
        />
      );
    }
    return places.map((place) => (
      <PlaceRow
        key={place.externalId}
        place={place}
        onPress={() => onAdd(createPlaceStop(place))}
      />
    ));
  }

  return (
    <>
      <SegmentedControl
        label={t('addStop.filterLabel')}
        segments={FILTERS.map((value) => ({ value, label: t(`addStop.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <View style={{ minHeight }}>{renderResults()}</View>
    </>
  );
}

export function AddStopSheet({
  isVisible,
  ...pickerProps
}: PlacePickerProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation('courses');
  const { formatDistance } = useFormatters();
  const { formatStopName } = useCourseFormatters();
  return (
    <Sheet isVisible={isVisible} title={t('editor.addStop')} onClose={pickerProps.onClose}>
      <AppText variant="caption" color="textMuted" style={useStyles().subtitle}>
        {t('addStop.near', {
          name: formatStopName(pickerProps.originStop),
          distance: formatDistance(NEARBY_RADIUS_METERS),
        })}
      </AppText>
      <PlacePicker {...pickerProps} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  subtitle: { marginTop: -spacing.lg },
  row: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
    flexDirection: 'row',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowText: { flex: 1, gap: 2 },
  skeletonText: { gap: spacing.sm },
  state: { flexGrow: 1, paddingHorizontal: 0 },
}));
