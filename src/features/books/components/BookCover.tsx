import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PopularBook } from '@/domain/books';

import { COVER_HEIGHT_RATIO } from './coverDesigns';
import { TypesetCover } from './TypesetCover';

interface BookCoverProps {
  book: PopularBook;
  width: number;
  /** Puts a short image on the bottom edge instead of in the center. */
  isOnShelf?: boolean;
}

export function getCoverHeight(width: number): number {
  return Math.round(width * COVER_HEIGHT_RATIO);
}

/**
 * Shows a typeset cover unless the image at `book.coverUrl` has loaded. The image keeps
 * its proportions, because many picture books are wider than tall.
 */
export function BookCover({ book, width, isOnShelf = false }: BookCoverProps): ReactElement {
  const [image, setImage] = useState<{ url?: string; aspectRatio: number } | null>(null);
  const loadedImage = image?.url === book.coverUrl ? image : null;
  const height = getCoverHeight(width);
  const size = loadedImage
    ? {
        width: Math.min(width, height * loadedImage.aspectRatio),
        height: Math.min(height, width / loadedImage.aspectRatio),
      }
    : { width, height };

  return (
    <View aria-hidden style={[styles.box, isOnShelf && styles.shelvedBox, { width, height }]}>
      <View style={[styles.cover, size]}>
        {!loadedImage && <TypesetCover book={book} width={width} />}
        {book.coverUrl !== undefined && (
          <Image
            testID="cover-image"
            source={book.coverUrl}
            accessibilityLabel=""
            style={[StyleSheet.absoluteFill, !loadedImage && styles.hidden]}
            onLoad={({ source }) =>
              setImage({ url: book.coverUrl, aspectRatio: source.width / source.height })
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  shelvedBox: { justifyContent: 'flex-end' },
  cover: {
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 6,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 6,
    boxShadow: '1px 2px 6px rgba(20, 12, 4, 0.28)',
    overflow: 'hidden',
  },
  hidden: { opacity: 0 },
});
