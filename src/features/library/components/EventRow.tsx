import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { NearbyEvent } from '@/domain/nearbyEvent';
import { joinParts } from '@/i18n/formatters';
import { useToday } from '@/stores/clockStore';
import { spacing } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';
import { EventPoster } from './EventPoster';

interface EventRowProps {
  event: NearbyEvent;
  style?: StyleProp<ViewStyle>;
  onPress: (event: NearbyEvent) => void;
}

export function EventRow({ event, style, onPress }: EventRowProps): ReactElement {
  const { t, formatDistance, formatRemainingRange } = useLibraryText();
  const today = useToday();

  return (
    <Touchable style={[styles.row, style]} onPress={() => onPress(event)}>
      <EventPoster event={event} />
      <View style={styles.text}>
        <AppText variant="smallStrong" color="primary">
          {joinParts(t(`events.kinds.${event.kind}`), formatDistance(event.distanceMeters))}
        </AppText>
        <AppText variant="subheading" numberOfLines={2} style={styles.title}>
          {event.title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {event.venue}
        </AppText>
        <AppText variant="caption">{formatRemainingRange(event, today)}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  title: { marginVertical: 2 },
});
