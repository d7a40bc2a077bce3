import Bus03Icon from '@hugeicons/core-free-icons/Bus03Icon';
import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import type { Library } from '@/domain/library';
import { useCopyText } from '@/hooks/useCopyText';
import { spacing } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';
import { IconLine } from './IconLine';
import { LocationMap } from './LocationMap';
import { Section } from './Section';
import { TransitStopRow } from './TransitStopRow';

export const AccessSection = memo(function AccessSection({
  library,
}: {
  library: Library;
}): ReactElement {
  const { t, localize } = useLibraryText();
  const { addressI18n, transitStops, region } = library;
  const address = localize(addressI18n);
  const copyText = useCopyText();

  return (
    <Section testID="access" title={t('access.title')}>
      <Card style={styles.card}>
        <LocationMap library={library} />
        <View style={styles.addressRow}>
          <View style={styles.address}>
            <AppText>{address}</AppText>
            {address !== addressI18n.ko && (
              <AppText variant="caption" color="textMuted" accessibilityLanguage="ko">
                {addressI18n.ko}
              </AppText>
            )}
          </View>
          <IconButton
            icon={Copy01Icon}
            label={t('access.copyAddress')}
            color="primary"
            onPress={() => copyText(addressI18n.ko, t('access.copied'))}
          />
        </View>
      </Card>
      {transitStops.length > 0 ? (
        <View role="list" style={styles.stops}>
          {transitStops.map((stop, index) => (
            <TransitStopRow key={index} stop={stop} region={region} />
          ))}
        </View>
      ) : (
        <IconLine glyph={Bus03Icon}>
          <AppText color="textMuted">{t('access.noStops')}</AppText>
        </IconLine>
      )}
      {transitStops.some((stop) => stop.isWalkEstimated) && (
        <AppText variant="small" color="textMuted">
          {t('common:estimateNotice')}
        </AppText>
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: 0 },
  addressRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  address: { flex: 1, paddingVertical: spacing.xs },
  stops: { gap: spacing.lg, marginVertical: spacing.xs },
});
