import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { joinParts } from '@/i18n/formatters';
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';

interface PhotoPagerProps {
  urls: string[];
  credit?: string;
}

/** Transparent until a photo loads, so the illustration behind it shows. Failed photos drop out. */
export function PhotoPager({ urls, credit }: PhotoPagerProps): ReactElement {
  const { t } = useLibraryText();
  const [width, setWidth] = useState(0);
  const [scrolledPageIndex, setScrolledPageIndex] = useState(0);
  const [loadStates, setLoadStates] = useState<Record<string, 'loaded' | 'failed' | undefined>>({});

  const pageUrls = urls.filter((url) => loadStates[url] !== 'failed');
  const pageIndex = Math.min(scrolledPageIndex, pageUrls.length - 1);
  const caption = joinParts(
    credit && t('photo.credit', { credit }),
    pageUrls.length > 1 && `${pageIndex + 1}/${pageUrls.length}`,
  );

  return (
    <View
      testID="photo-pager"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <ScrollView
          horizontal
          pagingEnabled
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setScrolledPageIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
        >
          {pageUrls.map((url, index) => (
            <Image
              key={url}
              source={url}
              accessible={loadStates[url] === 'loaded'}
              accessibilityLabel={t('photo.label', { number: index + 1, total: pageUrls.length })}
              transition={200}
              style={[styles.photo, { width }]}
              onLoad={() => setLoadStates((states) => ({ ...states, [url]: 'loaded' }))}
              onError={() => setLoadStates((states) => ({ ...states, [url]: 'failed' }))}
            />
          ))}
        </ScrollView>
      )}
      {loadStates[pageUrls[pageIndex]] === 'loaded' && caption !== '' && (
        <View style={styles.caption}>
          <AppText
            variant="small"
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.captionText}
          >
            {caption}
          </AppText>
        </View>
      )}
    </View>
  );
}

// The caption lies on a photo, so its colors are the same in both themes.
const styles = StyleSheet.create({
  photo: { height: '100%' },
  caption: {
    backgroundColor: 'rgba(20, 18, 16, 0.66)',
    borderRadius: radii.pill,
    bottom: radii.sheet + spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.lg,
  },
  captionText: { color: '#FFFFFF' },
});
