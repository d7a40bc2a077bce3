import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { type Region, REGIONS } from '@/domain/library';
import { spacing } from '@/themes';

const FIRST_PROVINCE_INDEX = REGIONS.indexOf('gyeonggi');
const REGION_GROUPS = [
  { titleKey: 'region.cities', regions: REGIONS.slice(0, FIRST_PROVINCE_INDEX) },
  { titleKey: 'region.provinces', regions: REGIONS.slice(FIRST_PROVINCE_INDEX) },
] as const;

interface RegionSheetProps {
  isVisible: boolean;
  selectedRegion: Region;
  onSelect: (region: Region) => void;
  onClose: () => void;
}

export function RegionSheet({
  isVisible,
  selectedRegion,
  onSelect,
  onClose,
}: RegionSheetProps): ReactElement {
  const { t } = useTranslation(['books', 'common']);
  return (
    <Sheet isVisible={isVisible} title={t('region.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('region.title')} style={styles.groups}>
        {REGION_GROUPS.map(({ titleKey, regions }) => (
          <View key={titleKey} style={styles.group}>
            <AppText variant="captionStrong" color="textMuted">
              {t(titleKey)}
            </AppText>
            <View style={styles.options}>
              {regions.map((region) => (
                <Chip
                  key={region}
                  role="radio"
                  label={t(`common:regions.${region}`)}
                  isSelected={region === selectedRegion}
                  style={styles.option}
                  onPress={() => {
                    onSelect(region);
                    onClose();
                  }}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.lg },
  group: { gap: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  option: { minWidth: '33.3%', paddingHorizontal: spacing.xs },
});
