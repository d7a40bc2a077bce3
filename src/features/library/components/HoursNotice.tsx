import Call02Icon from '@hugeicons/core-free-icons/Call02Icon';
import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/context';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import type { Library } from '@/domain/library';
import { isWebUrl } from '@/domain/webUrl';
import { useOpenWebUrl } from '@/hooks/useOpenWebUrl';
import { joinParts } from '@/i18n/formatters';
import { showToast } from '@/stores/toastStore';
import { spacing } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';
import { IconLine } from './IconLine';

export const HoursNotice = memo(function HoursNotice({
  library,
}: {
  library: Library;
}): ReactElement {
  const { t, formatYearMonth } = useLibraryText();
  const { linking } = useAdapters();
  const openWebUrl = useOpenWebUrl();
  const { phone, websiteUrl, hoursSource, hoursSourceDate } = library;

  function callNumber(phoneNumber: string): void {
    linking
      .openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`)
      .catch(() => showToast({ message: t('notice.callFailed', { phone: phoneNumber }) }));
  }

  return (
    <View style={styles.notice}>
      <IconLine glyph={InformationCircleIcon} variant="caption">
        <AppText variant="caption">{t('common:hoursNotice')}</AppText>
        <AppText variant="small" color="textMuted">
          {joinParts(
            t('notice.source', { source: t(`sources.${hoursSource}`) }),
            hoursSourceDate && t('notice.sourceDate', { date: formatYearMonth(hoursSourceDate) }),
          )}
        </AppText>
      </IconLine>
      <View style={styles.actions}>
        {phone !== undefined && (
          <Chip
            icon={Call02Icon}
            label={t('notice.call')}
            style={styles.action}
            onPress={() => callNumber(phone)}
          />
        )}
        {isWebUrl(websiteUrl) && (
          <Chip
            role="link"
            icon={Globe02Icon}
            label={t('notice.website')}
            style={styles.action}
            onPress={() => openWebUrl(websiteUrl)}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  notice: { gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm, marginBottom: -spacing.xs },
  action: { flex: 1 },
});
