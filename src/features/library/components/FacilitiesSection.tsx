import BabyBottleIcon from '@hugeicons/core-free-icons/BabyBottleIcon';
import Coffee02Icon from '@hugeicons/core-free-icons/Coffee02Icon';
import DeskIcon from '@hugeicons/core-free-icons/DeskIcon';
import Film01Icon from '@hugeicons/core-free-icons/Film01Icon';
import HeadphonesIcon from '@hugeicons/core-free-icons/HeadphonesIcon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import KidIcon from '@hugeicons/core-free-icons/KidIcon';
import LockerIcon from '@hugeicons/core-free-icons/LockerIcon';
import MaskTheater01Icon from '@hugeicons/core-free-icons/MaskTheater01Icon';
import ParkingAreaSquareIcon from '@hugeicons/core-free-icons/ParkingAreaSquareIcon';
import Restaurant01Icon from '@hugeicons/core-free-icons/Restaurant01Icon';
import SquareArrowUpDownIcon from '@hugeicons/core-free-icons/SquareArrowUpDownIcon';
import TerraceIcon from '@hugeicons/core-free-icons/TerraceIcon';
import Toilet01Icon from '@hugeicons/core-free-icons/Toilet01Icon';
import ToolsIcon from '@hugeicons/core-free-icons/ToolsIcon';
import Tree06Icon from '@hugeicons/core-free-icons/Tree06Icon';
import WheelchairIcon from '@hugeicons/core-free-icons/WheelchairIcon';
import Wifi01Icon from '@hugeicons/core-free-icons/Wifi01Icon';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconGlyph } from '@/components/Icon';
import type { Amenity, Library } from '@/domain/library';
import { hasParking } from '@/domain/libraryFilters';
import { spacing } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';
import { IconLine } from './IconLine';
import { Section } from './Section';

const AMENITY_ICONS: Record<Amenity, IconGlyph> = {
  childrenRoom: KidIcon,
  nursingRoom: BabyBottleIcon,
  cafe: Coffee02Icon,
  restaurant: Restaurant01Icon,
  wifi: Wifi01Icon,
  wheelchairAccess: WheelchairIcon,
  elevator: SquareArrowUpDownIcon,
  accessibleRestroom: Toilet01Icon,
  exhibitionSpace: Image01Icon,
  performanceHall: MaskTheater01Icon,
  musicListening: HeadphonesIcon,
  mediaRoom: Film01Icon,
  makerSpace: ToolsIcon,
  studyRoom: DeskIcon,
  garden: Tree06Icon,
  terrace: TerraceIcon,
  lockers: LockerIcon,
};

export const FacilitiesSection = memo(function FacilitiesSection({
  library,
}: {
  library: Library;
}): ReactElement {
  const { t } = useLibraryText();
  const { parking, amenities } = library;

  return (
    <Section title={t('facilities.title')}>
      <View style={styles.grid}>
        <IconLine
          glyph={ParkingAreaSquareIcon}
          color={hasParking(library) ? 'primary' : 'textMuted'}
          style={styles.item}
        >
          <AppText color={hasParking(library) ? 'text' : 'textMuted'}>
            {t(`parking.${parking ?? 'unknown'}`)}
          </AppText>
        </IconLine>
        {amenities.map((amenity) => (
          <IconLine
            key={amenity}
            glyph={AMENITY_ICONS[amenity]}
            color="primary"
            style={styles.item}
          >
            <AppText>{t(`amenities.${amenity}`)}</AppText>
          </IconLine>
        ))}
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  // Two columns. A label that needs more than half the width takes the whole line.
  item: { maxWidth: '100%', minWidth: '50%', paddingRight: spacing.xs },
});
