import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MAX_STOP_COUNT } from '@/domain/course';
import { createThemedStyles } from '@/themes';

interface AddStopButtonProps {
  stopCount: number;
  onPress: () => void;
}

export function AddStopButton({ stopCount, onPress }: AddStopButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('courses');
  const isFull = stopCount >= MAX_STOP_COUNT;
  return (
    <>
      <Button
        variant="plain"
        icon={PlusSignIcon}
        label={t('editor.addStop')}
        disabled={isFull}
        style={styles.button}
        onPress={onPress}
      />
      {isFull && (
        <AppText aria-live="polite" variant="captionStrong" color="textMuted" style={styles.limit}>
          {t('maxStops', { max: MAX_STOP_COUNT })}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { borderColor: colors.primary, borderStyle: 'dashed', borderWidth: 1, minHeight: 48 },
  limit: { textAlign: 'center' },
}));
