import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, useCardStyles } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import type { NearbyEvent } from '@/domain/nearbyEvent';
import { spacing } from '@/themes';

import { POSTER_SIZE } from './EventPoster';
import { EventRow } from './EventRow';

const CARD_WIDTH = 284;
const CARD_GAP = spacing.md;

interface EventCarouselProps {
  events: NearbyEvent[];
  onPress: (event: NearbyEvent) => void;
}

export function EventCarousel({ events, onPress }: EventCarouselProps): ReactElement {
  const cardStyles = useCardStyles();
  if (events.length === 1) {
    return <EventRow event={events[0]} style={[cardStyles.card, styles.card]} onPress={onPress} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + CARD_GAP}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {events.map((event) => (
        <EventRow
          key={event.id}
          event={event}
          style={[cardStyles.card, styles.card, styles.carouselCard]}
          onPress={onPress}
        />
      ))}
    </ScrollView>
  );
}

export function EventSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card style={[styles.card, styles.skeleton]}>
        <SkeletonBlock {...POSTER_SIZE} radius={spacing.sm} />
        <View style={styles.skeletonText}>
          <SkeletonBlock width="35%" height={10} />
          <SkeletonBlock width="85%" height={18} />
          <SkeletonBlock width="60%" height={12} />
          <SkeletonBlock width="45%" height={12} />
        </View>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.screen },
  content: { gap: CARD_GAP, paddingHorizontal: spacing.screen },
  card: { padding: spacing.md },
  carouselCard: { width: CARD_WIDTH },
  skeleton: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  skeletonText: { flex: 1, gap: spacing.sm },
});
