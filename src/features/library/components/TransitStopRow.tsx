import Bus03Icon from '@hugeicons/core-free-icons/Bus03Icon';
import Train01Icon from '@hugeicons/core-free-icons/Train01Icon';
import WalkingIcon from '@hugeicons/core-free-icons/WalkingIcon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { getBusRouteColor } from '@/domain/busRoutes';
import type { Region, TransitStop } from '@/domain/library';
import { RAIL_LINES } from '@/domain/railLines';
import { joinParts } from '@/i18n/formatters';
import { spacing } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';
import { RouteList } from './RouteList';

interface TransitStopRowProps {
  stop: TransitStop;
  region: Region;
}

export function TransitStopRow({ stop, region }: TransitStopRowProps): ReactElement {
  const { t, localize, formatDuration } = useLibraryText();
  const localName = stop.nameI18n ? localize(stop.nameI18n) : stop.name;
  const name = stop.mode === 'subway' ? t('access.stationName', { name: localName }) : localName;
  const duration = formatDuration(stop.walkMinutes, stop.isWalkEstimated);
  const badges = stop.routes.map((route) => {
    if (stop.mode === 'bus') {
      return { label: route, color: getBusRouteColor(region, route) };
    }
    const line = RAIL_LINES[route];
    return { label: line ? localize(line.nameI18n) : route, color: line?.color };
  });
  const accessibilityLabel = joinParts(
    stop.mode === 'bus' && t('access.busStop'),
    name,
    t('common:onFoot', { duration }),
  );

  return (
    <View role="listitem" style={styles.row}>
      <Icon glyph={stop.mode === 'bus' ? Bus03Icon : Train01Icon} size={22} color="textMuted" />
      <View style={styles.content}>
        <View accessible aria-label={accessibilityLabel} style={styles.heading}>
          <View style={styles.names}>
            <AppText variant="bodyStrong" style={styles.name}>
              {name}
            </AppText>
            {localName !== stop.name && (
              <AppText variant="caption" color="textMuted" style={styles.name}>
                {stop.name}
              </AppText>
            )}
          </View>
          <View style={styles.walk}>
            <Icon glyph={WalkingIcon} size={15} color="textMuted" />
            <AppText variant="caption" color="textMuted" isTabular>
              {duration}
            </AppText>
          </View>
        </View>
        {badges.length > 0 && <RouteList badges={badges} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  heading: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.md },
  names: { alignItems: 'baseline', columnGap: 6, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  walk: { alignItems: 'center', flexDirection: 'row', gap: 2, minHeight: 22 },
});
