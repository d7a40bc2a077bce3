import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { getTitleError, getTitleLength, MAX_TITLE_LENGTH } from '@/domain/courseTitle';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  getTextStyle,
  MIN_TOUCH_TARGET,
  spacing,
  useTheme,
} from '@/themes';

/** Bounds a paste. The title's own limit is reported, because cutting text breaks composition. */
const MAX_INPUT_LENGTH = 200;

interface TitleFieldProps {
  title: string;
  onChange: (title: string) => void;
}

export function TitleField({ title, onChange }: TitleFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('courses');
  const [isFocused, setIsFocused] = useState(false);
  const error = getTitleError(title);
  const label = t('editor.titleLabel');
  const textStyle = getTextStyle('title', title || label);

  return (
    <View>
      <View style={[styles.field, isFocused && styles.focused, error && styles.invalid]}>
        {/* An invisible copy of the text gives the field the height of its wrapped lines. */}
        <AppText
          aria-hidden
          variant="title"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={[styles.text, styles.sizer]}
        >
          {title || label}
        </AppText>
        <View style={styles.icon}>
          <Icon glyph={PencilEdit01Icon} size={18} color="textMuted" />
        </View>
        <TextInput
          aria-label={label}
          value={title}
          placeholder={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          lineBreakStrategyIOS="hangul-word"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          maxLength={MAX_INPUT_LENGTH}
          multiline
          returnKeyType="done"
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          style={[StyleSheet.absoluteFill, textStyle, styles.text, styles.input]}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {(isFocused || error) && (
        <View style={styles.footer}>
          <AppText
            aria-live="polite"
            variant="captionStrong"
            color="statusClosed"
            style={styles.error}
          >
            {error && t(`editor.titleErrors.${error}`, { max: MAX_TITLE_LENGTH })}
          </AppText>
          <AppText variant="caption" color={error ? 'statusClosed' : 'textMuted'} isTabular>
            {`${getTitleLength(title)}/${MAX_TITLE_LENGTH}`}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { borderBottomWidth: 1, borderColor: 'transparent' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.statusClosed },
  text: {
    minHeight: MIN_TOUCH_TARGET,
    paddingBottom: 6,
    paddingLeft: 0,
    paddingRight: spacing.xl,
    paddingTop: 6,
  },
  sizer: { opacity: 0 },
  input: { color: colors.text, outlineWidth: 0, textAlignVertical: 'top' },
  icon: { position: 'absolute', right: 0, top: 13 },
  footer: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  error: { flex: 1 },
}));
