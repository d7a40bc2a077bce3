import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Library } from '@/domain/library';
import { createThemedStyles, radii } from '@/themes';

import { Deferred } from './Deferred';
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
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.cover, { width: size, height: size }]}>
      <Deferred>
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
      </Deferred>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
}));
