import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import LinkSquare02Icon from '@hugeicons/core-free-icons/LinkSquare02Icon';
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import Navigation03Icon from '@hugeicons/core-free-icons/Navigation03Icon';
import Ticket01Icon from '@hugeicons/core-free-icons/Ticket01Icon';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { NearbyEvent } from '@/domain/nearbyEvent';
import { isWebUrl } from '@/domain/webUrl';
import { useOpenWebUrl } from '@/hooks/useOpenWebUrl';
import { joinParts } from '@/i18n/formatters';
import { useToday } from '@/stores/clockStore';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/themes';

import type { Directions } from '../hooks/useDirections';
import { useLibraryText } from '../hooks/useLibraryText';
import { EventPoster } from './EventPoster';
import { FactList } from './FactList';

interface EventSheetProps {
  event: NearbyEvent;
  isVisible: boolean;
  onRequestDirections: Directions['requestDirections'];
  onClose: () => void;
}

export function EventSheet({
  event,
  isVisible,
  onRequestDirections,
  onClose,
}: EventSheetProps): ReactElement {
  const { t, formatDateRange, formatDistance } = useLibraryText();
  const today = useToday();
  const openWebUrl = useOpenWebUrl();
  // With large text, a date does not fit beside the poster.
  const isStacked = useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
  const { venue, lat, lng, url } = event;

  return (
    <Sheet isVisible={isVisible} title={event.title} onClose={onClose}>
      <AppText variant="captionStrong" color="primary" style={styles.kind}>
        {joinParts(
          t(`events.kinds.${event.kind}`),
          t('events.distance', { distance: formatDistance(event.distanceMeters) }),
        )}
      </AppText>
      <View style={[styles.body, !isStacked && styles.row]}>
        <EventPoster event={event} scale={1.5} />
        <FactList
          facts={[
            {
              glyph: Calendar03Icon,
              label: t('facts.dates'),
              value: formatDateRange(event, today),
            },
            { glyph: Location01Icon, label: t('facts.venue'), value: venue },
            { glyph: Ticket01Icon, label: t('facts.price'), value: event.price },
          ]}
        />
      </View>
      {event.startDate !== event.endDate && (
        <AppText variant="caption" color="textMuted">
          {t('period.scheduleNotice')}
        </AppText>
      )}
      <View style={styles.actions}>
        {isWebUrl(url) && (
          <Button
            role="link"
            variant="secondary"
            icon={LinkSquare02Icon}
            label={t('events.openPage')}
            style={styles.action}
            onPress={() => openWebUrl(url)}
          />
        )}
        <Button
          icon={Navigation03Icon}
          label={t('actions.directions')}
          style={styles.action}
          onPress={() =>
            onRequestDirections({
              destination: { name: venue, lat, lng },
              label: venue,
              defaultMode: 'walk',
            })
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  kind: { marginTop: -spacing.md },
  body: { gap: spacing.lg, marginVertical: spacing.xs },
  row: { flexDirection: 'row' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
