import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import City01Icon from '@hugeicons/core-free-icons/City01Icon';
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import MapsIcon from '@hugeicons/core-free-icons/MapsIcon';
import Train01Icon from '@hugeicons/core-free-icons/Train01Icon';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconGlyph } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { LibraryStatusText } from '@/components/LibraryStatusText';
import { RouteBadge } from '@/components/RouteBadge';
import { Touchable } from '@/components/Touchable';
import type { SearchResult } from '@/domain/locationSearch';
import { RAIL_LINES } from '@/domain/railLines';
import { joinParts } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { useFormatters } from '@/i18n/useFormatters';
import { useLibrary } from '@/stores/datasetStore';
import { spacing } from '@/themes';

const TYPE_ICONS: Record<SearchResult['type'], IconGlyph> = {
  region: MapsIcon,
  city: City01Icon,
  district: City01Icon,
  neighborhood: Location01Icon,
  station: Train01Icon,
  library: BookOpen01Icon,
};

interface SuggestionRowProps {
  result: SearchResult;
  onPress: (result: SearchResult) => void;
  /** Adds a remove button, for a recent search. */
  onRemove?: (result: SearchResult) => void;
}

export const SuggestionRow = memo(function SuggestionRow({
  result,
  onPress,
  onRemove,
}: SuggestionRowProps): ReactElement {
  const { language, localize, formatArea, formatKinds } = useFormatters();
  // `useTranslation` would copy the i18next instance for each row.
  const t = i18n.getFixedT(language, ['map', 'common']);
  const library = useLibrary(result.type === 'library' ? result.id : undefined);
  const name = localize(library?.nameI18n ?? result.name);
  const lines = result.lines.flatMap((line) => RAIL_LINES[line] ?? []);

  function describeResult(): string {
    if (library) return joinParts(formatArea(library), formatKinds(library));
    const area = result.areaNames
      .map(localize)
      .reduce(
        (region, district) => (region ? t('common:area', { region, district }) : district),
        '',
      );
    // Visitors match the Korean name against signs.
    const koreanName = language !== 'ko' && name !== result.name.ko && result.name.ko;
    return joinParts(koreanName, area || t('search.wholeRegion'));
  }

  return (
    <View style={styles.row}>
      <Touchable testID="suggestion" style={styles.suggestion} onPress={() => onPress(result)}>
        <Icon glyph={TYPE_ICONS[result.type]} color={library ? 'primary' : 'textMuted'} />
        <View style={styles.details}>
          <View style={styles.nameRow}>
            <AppText variant="bodyStrong" style={styles.name}>
              {name}
            </AppText>
            {lines.map(({ nameI18n, color }, index) => (
              <RouteBadge key={index} label={localize(nameI18n)} color={color} />
            ))}
          </View>
          <AppText variant="caption" color="textMuted">
            {describeResult()}
          </AppText>
          {library && <LibraryStatusText library={library} />}
        </View>
      </Touchable>
      {onRemove && (
        <IconButton
          icon={Cancel01Icon}
          label={t('search.removeRecent', { name })}
          color="textMuted"
          onPress={() => onRemove(result)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.lg },
  suggestion: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    // Aligns the icon with the one in the search field.
    paddingLeft: 31,
    paddingVertical: 10,
  },
  details: { flex: 1, gap: 2 },
  nameRow: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  name: { flexShrink: 1, marginRight: spacing.xs },
});
