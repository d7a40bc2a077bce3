import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { AGE_GROUPS, type BookFilter, type BookRanking } from '@/domain/books';
import { usePaneLayout } from '@/hooks/useLayout';
import { useStorageWrite } from '@/hooks/useStorageWrite';
import { setBookAgeGroup } from '@/stores/bookFilterStore';
import { useToday } from '@/stores/clockStore';
import { spacing } from '@/themes';

import { useBookFormatters } from '../hooks/useBookFormatters';

/** Below this pane width, "Popular books" and the longest region name do not fit on one line. */
const FULL_TITLE_MIN_WIDTH = 370;

interface RankingHeaderProps {
  filter: BookFilter;
  ranking: BookRanking | undefined;
  onChooseRegion: () => void;
}

export function RankingHeader({
  filter,
  ranking,
  onChooseRegion,
}: RankingHeaderProps): ReactElement {
  const { t } = useTranslation(['books', 'common']);
  const runWrite = useStorageWrite();
  const hasFullTitle = usePaneLayout().listPaneWidth >= FULL_TITLE_MIN_WIDTH;
  const regionName = t(`common:regions.${filter.region}`);

  return (
    <>
      <ScreenTitle
        title={t(hasFullTitle ? 'title' : 'common:tabs.books')}
        subtitle={useBookFormatters().formatSubtitle(ranking, useToday())}
        accessory={
          <Chip
            label={regionName}
            aria-label={t('region.button', { region: regionName })}
            trailingIcon={ArrowDown01Icon}
            onPress={onChooseRegion}
          />
        }
      />
      <SegmentedControl
        label={t('ageGroup')}
        segments={AGE_GROUPS.map((value) => ({
          value,
          label: t(`ageGroups.${value}`),
          caption: t(`ageRanges.${value}`),
        }))}
        value={filter.ageGroup}
        style={styles.ageGroups}
        onChange={(ageGroup) => runWrite(() => setBookAgeGroup(ageGroup))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ageGroups: { marginBottom: spacing.md, marginHorizontal: spacing.screen, marginTop: spacing.xs },
});
