import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventIllustration } from '@/components/illustrations/EventIllustration';
import type { NearbyEvent } from '@/domain/nearbyEvent';
import { isWebUrl } from '@/domain/webUrl';
import { spacing } from '@/themes';

export const POSTER_SIZE = { width: 72, height: 100 };

interface EventPosterProps {
  event: NearbyEvent;
  scale?: number;
}

/** The poster fades in over the illustration, which stays if there is none or it fails. */
export function EventPoster({ event, scale = 1 }: EventPosterProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.poster,
        { width: POSTER_SIZE.width * scale, height: POSTER_SIZE.height * scale },
      ]}
    >
      <EventIllustration kind={event.kind} seed={event.id} style={StyleSheet.absoluteFill} />
      {isWebUrl(event.posterUrl) && (
        <Image source={event.posterUrl} transition={200} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { borderRadius: spacing.sm, overflow: 'hidden' },
});
