import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Library } from '@/domain/library';
import { radii } from '@/themes';

import { KindIllustration } from './illustrations/KindIllustration';

interface LibraryCoverProps {
  library: Library;
  size: number;
}

/** A square thumbnail. The photo fades in over the illustration, which stays if it fails. */
export const LibraryCover = memo(function LibraryCover({
  library,
  size,
}: LibraryCoverProps): ReactElement {
  return (
    <View aria-hidden style={[styles.cover, { width: size, height: size }]}>
      <KindIllustration
        kind={library.kindTags[0] ?? 'neighborhood'}
        seed={library.id}
        style={StyleSheet.absoluteFill}
      />
      {library.photos.length > 0 && (
        <Image
          source={library.photos[0]}
          recyclingKey={library.id}
          transition={200}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { borderRadius: radii.thumbnail, overflow: 'hidden' },
});
