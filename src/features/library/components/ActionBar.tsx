import Navigation03Icon from '@hugeicons/core-free-icons/Navigation03Icon';
import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FloatingActions } from '@/components/FloatingActions';
import type { IsoDate } from '@/domain/koreanTime';
import type { Library } from '@/domain/library';
import { AddToCourseSheet } from '@/features/courses/AddToCourseSheet';
import { spacing } from '@/themes';

import type { Directions } from '../hooks/useDirections';
import { useLibraryText } from '../hooks/useLibraryText';

/** Both labels must fit on one line of a 360-point screen. */
const FONT_SCALE_LIMIT = 1.15;

interface ActionBarProps {
  library: Library;
  /** The date of a new course. */
  date?: IsoDate;
  onRequestDirections: Directions['requestDirections'];
}

export function ActionBar({ library, date, onRequestDirections }: ActionBarProps): ReactElement {
  const { t, localize } = useLibraryText();
  // Undefined until the sheet first opens, so that opening the detail does not mount it.
  const [isCourseSheetVisible, setIsCourseSheetVisible] = useState<boolean>();
  const { nameI18n, lat, lng } = library;

  return (
    <>
      <FloatingActions>
        <Button
          variant="secondary"
          icon={PlusSignIcon}
          label={t('actions.addToCourse')}
          maxFontSizeMultiplier={FONT_SCALE_LIMIT}
          style={styles.button}
          onPress={() => setIsCourseSheetVisible(true)}
        />
        <Button
          icon={Navigation03Icon}
          label={t('actions.directions')}
          maxFontSizeMultiplier={FONT_SCALE_LIMIT}
          style={styles.button}
          onPress={() =>
            onRequestDirections({
              destination: { name: nameI18n.ko, lat, lng },
              label: localize(nameI18n),
              defaultMode: 'transit',
            })
          }
        />
      </FloatingActions>
      {isCourseSheetVisible !== undefined && (
        <AddToCourseSheet
          library={library}
          date={date}
          isVisible={isCourseSheetVisible}
          onClose={() => setIsCourseSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, minWidth: '47%', paddingHorizontal: spacing.sm },
});
