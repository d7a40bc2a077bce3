import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import type { PopularBook } from '@/domain/books';

import { COVER_FOIL, COVER_INK, COVER_VIEW_BOX, getCoverDesign } from './coverDesigns';

/** More characters than three lines hold at the large size, or a word wider than one line. */
const LONG_TITLE_PATTERN = /.{15}|[\uac00-\ud7a3]{6}|\w{10}/;

interface TypesetCoverProps {
  book: PopularBook;
  width: number;
}

/** Fills its parent. The text is part of the picture, so it ignores the system text size. */
export function TypesetCover({ book, width }: TypesetCoverProps): ReactElement {
  const { clothColor, shadePath, accentPath } = getCoverDesign(book.isbn);
  const isLongTitle = LONG_TITLE_PATTERN.test(book.title);
  const fontSize = width * (isLongTitle ? 0.11 : 0.145);
  const textStyle = { color: COVER_INK, fontSize, lineHeight: fontSize * 1.3 };

  return (
    <View testID="typeset-cover" style={[StyleSheet.absoluteFill, { backgroundColor: clothColor }]}>
      <Svg width="100%" height="100%" viewBox={COVER_VIEW_BOX} preserveAspectRatio="none">
        <Path d={shadePath} fill="#000" opacity={0.2} />
        <Path d={accentPath} fill={COVER_FOIL} />
        <Path d="M17 14H89" stroke={COVER_FOIL} strokeWidth={0.8} />
        <Path d="M0 0H6V146H0Z" fill="#000" opacity={0.18} />
        <Path d="M6 0H7V146H6Z" fill="#FFF" opacity={0.14} />
      </Svg>
      <View style={styles.titleBox}>
        <AppText
          variant="subheading"
          numberOfLines={isLongTitle ? 4 : 3}
          maxFontSizeMultiplier={1}
          style={textStyle}
        >
          {book.volume ? `${book.title} ${book.volume}` : book.title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleBox: { left: '17%', position: 'absolute', right: '8%', top: '14%' },
});
