import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getDistanceMeters } from '@/domain/geo';
import type { Library } from '@/domain/library';
import { joinParts } from '@/i18n/formatters';
import { useOrigin } from '@/stores/originStore';
import { spacing } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';

/** A longer name takes the smaller size, so that it does not push the status off the screen. */
const MAX_DISPLAY_NAME_WIDTH = 20;

/** In Latin letters. A Hangul, kana or Han character counts as two. */
function estimateTextWidth(text: string): number {
  return [...text].reduce((sum, character) => sum + (character < '\u1100' ? 1 : 2), 0);
}

export const TitleBlock = memo(function TitleBlock({
  library,
}: {
  library: Library;
}): ReactElement {
  const { localize, formatKinds, formatArea, formatDistance } = useLibraryText();
  const distanceMeters = getDistanceMeters(useOrigin(), library);
  const name = localize(library.nameI18n);

  return (
    <View style={styles.block}>
      <AppText variant="captionStrong" color="primary">
        {formatKinds(library)}
      </AppText>
      <AppText
        role="heading"
        variant={estimateTextWidth(name) > MAX_DISPLAY_NAME_WIDTH ? 'title' : 'display'}
        maxFontSizeMultiplier={1.5}
      >
        {name}
      </AppText>
      {name !== library.nameI18n.ko && (
        <AppText
          variant="subheading"
          color="textMuted"
          accessibilityLanguage="ko"
          maxFontSizeMultiplier={1.5}
          selectable
        >
          {library.nameI18n.ko}
        </AppText>
      )}
      <AppText variant="caption" color="textMuted">
        {joinParts(formatArea(library), formatDistance(distanceMeters))}
      </AppText>
      <AppText style={styles.summary}>{localize(library.summaryI18n)}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  block: { gap: 2 },
  summary: { marginTop: spacing.sm },
});
