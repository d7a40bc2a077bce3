import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import CancelCircleIcon from '@hugeicons/core-free-icons/CancelCircleIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  getTextStyle,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useTheme,
} from '@/themes';

import { SEARCH_FIELD_HEIGHT } from '../hooks/useMapLayout';

interface SearchFieldProps {
  inputRef: Ref<TextInput>;
  initialText: string;
  isOpen: boolean;
  hasText: boolean;
  onChangeText: (text: string) => void;
  onOpen: () => void;
  onClose: () => void;
  onClear: () => void;
  onSubmit: () => void;
}

/**
 * The input is uncontrolled, and has no `maxLength` and no style that depends on its text: on iOS,
 * writing to the field ends the composition of a Hangul syllable or a kana word.
 */
export function SearchField({
  inputRef,
  initialText,
  isOpen,
  hasText,
  onChangeText,
  onOpen,
  onClose,
  onClear,
  onSubmit,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('map');
  const placeholder = t('search.placeholder');
  const { lineHeight: _lineHeight, ...fontStyle } = getTextStyle('body', placeholder);

  return (
    <View style={[styles.field, isOpen ? styles.openField : styles.closedField]}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        defaultValue={initialText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        selectionColor={colors.primary}
        style={[styles.input, fontStyle]}
        onChangeText={onChangeText}
        onFocus={onOpen}
        onSubmitEditing={onSubmit}
      />
      {isOpen ? (
        <IconButton
          icon={ArrowLeft01Icon}
          label={t('search.close')}
          style={styles.leading}
          onPress={onClose}
        />
      ) : (
        <View style={[styles.leading, styles.searchIcon]}>
          <Icon glyph={Search01Icon} color="textMuted" />
        </View>
      )}
      {hasText && (
        <IconButton
          icon={CancelCircleIcon}
          label={t('search.clear')}
          color="textMuted"
          onPress={onClear}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  field: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    flexDirection: 'row',
    height: SEARCH_FIELD_HEIGHT,
    marginHorizontal: spacing.lg,
  },
  closedField: { borderColor: colors.border, boxShadow: floatingShadow },
  openField: { borderColor: colors.primary },
  // The input reaches under the leading icon, so that a tap on the icon focuses it.
  input: {
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    minWidth: 0,
    paddingLeft: MIN_TOUCH_TARGET + 2,
    paddingRight: spacing.xs,
  },
  leading: { left: 2, position: 'absolute', width: MIN_TOUCH_TARGET },
  searchIcon: { alignItems: 'center', pointerEvents: 'none' },
}));
