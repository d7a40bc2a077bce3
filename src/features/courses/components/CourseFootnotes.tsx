import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getWalkTotal, type Leg } from '@/domain/courseLegs';
import { spacing } from '@/themes';

export function CourseFootnotes({ legs }: { legs: readonly Leg[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.notes}>
      {getWalkTotal(legs).isEstimated && (
        <AppText variant="small" color="textMuted">
          {t('estimateNotice')}
        </AppText>
      )}
      <AppText variant="small" color="textMuted">
        {t('hoursNotice')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: spacing.xs, paddingVertical: spacing.sm } });
