import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import LibraryIcon from '@hugeicons/core-free-icons/LibraryIcon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { getStopKey, type Stop } from '@/domain/course';
import type { IsoDate } from '@/domain/koreanTime';
import { joinParts } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';
import { useLibrary } from '@/stores/datasetStore';
import { spacing } from '@/themes';

import { useCourseFormatters } from '../hooks/useCourseFormatters';

interface StopSheetProps {
  stop: Stop;
  stops: readonly Stop[];
  date?: IsoDate;
  isVisible: boolean;
  onClose: () => void;
  /** Absent in a read-only course. */
  onMove?: (fromIndex: number, toIndex: number) => void;
}

/** A stop's address, and the way to reorder it without dragging. */
export function StopSheet({
  stop,
  stops,
  date,
  isVisible,
  onClose,
  onMove,
}: StopSheetProps): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const { localize } = useFormatters();
  const { formatStopName, formatStopKind, formatStopLabel } = useCourseFormatters();
  const library = useLibrary(stop.kind === 'library' ? stop.libraryId : undefined);
  const index = stops.map(getStopKey).indexOf(getStopKey(stop));
  const address =
    stop.kind === 'place' ? stop.place.address : library && localize(library.addressI18n);

  function moveTo(toIndex: number): void {
    onClose();
    onMove?.(index, toIndex);
    AccessibilityInfo.announceForAccessibility(formatStopLabel(stop, toIndex));
  }

  return (
    <Sheet isVisible={isVisible} title={formatStopName(stop)} onClose={onClose}>
      <AppText selectable color="textMuted">
        {joinParts(formatStopKind(stop), address)}
      </AppText>
      {onMove && stops.length > 1 && (
        <View style={styles.row}>
          <Button
            variant="secondary"
            icon={ArrowUp01Icon}
            label={t('stop.moveUp')}
            disabled={index === 0}
            style={styles.button}
            onPress={() => moveTo(index - 1)}
          />
          <Button
            variant="secondary"
            icon={ArrowDown01Icon}
            label={t('stop.moveDown')}
            disabled={index === stops.length - 1}
            style={styles.button}
            onPress={() => moveTo(index + 1)}
          />
        </View>
      )}
      {library && (
        <Button
          variant="secondary"
          icon={LibraryIcon}
          label={t('stop.viewLibrary')}
          onPress={() => {
            onClose();
            navigation.navigate('LibraryDetail', { libraryId: library.id, date });
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexBasis: 140, flexGrow: 1 },
});
