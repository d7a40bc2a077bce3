import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BackButton } from '@/components/BackButton';
import { IconButton } from '@/components/IconButton';
import type { RootParamList } from '@/navigation/routes';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, MAX_CONTENT_WIDTH, spacing } from '@/themes';

import { ContactForm } from './components/ContactForm';
import { CreditList } from './components/CreditList';

type SettingsPageProps = RootParamList['SettingsPage'] & {
  /** On the stack, the corner button is a back arrow. In a pane, it closes the pane. */
  isPushed?: boolean;
  onClose: () => void;
};

export function SettingsPage({ page, isPushed = false, onClose }: SettingsPageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation(['settings', 'common']);
  const sideInsets = { paddingLeft: isPushed ? insets.left : 0, paddingRight: insets.right };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, sideInsets]}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        {isPushed ? (
          <BackButton onPress={onClose} />
        ) : (
          <IconButton icon={Cancel01Icon} label={t('common:actions.close')} onPress={onClose} />
        )}
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {t(`${page}.title`)}
        </AppText>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {page === 'contact' ? <ContactForm /> : <CreditList />}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.background, flex: 1 },
  header: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
    flexDirection: 'row',
    padding: spacing.sm,
  },
  title: { flex: 1 },
  content: {
    alignSelf: 'center',
    gap: spacing.xl,
    maxWidth: MAX_CONTENT_WIDTH,
    padding: spacing.screen,
    width: '100%',
  },
}));
