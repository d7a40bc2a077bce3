import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import Link04Icon from '@hugeicons/core-free-icons/Link04Icon';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { CourseContent } from '@/domain/course';
import { spacing } from '@/themes';

import { useCourseSharing } from '../hooks/useCourseSharing';
import { Notice } from './Notice';
import { SummaryImage } from './SummaryImage';

interface ShareOptionsProps {
  courseId: string;
  content: CourseContent;
}

function ShareOptions({ courseId, content }: ShareOptionsProps): ReactElement {
  const { t } = useTranslation('courses');
  const imageRef = useRef<View>(null);
  const { isCreatingLink, errorMessage, sendLink, sendImage } = useCourseSharing(courseId, content);
  return (
    <>
      <SummaryImage ref={imageRef} content={content} />
      {errorMessage !== undefined && <Notice message={errorMessage} />}
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon={Image01Icon}
          label={t('share.sendImage')}
          style={styles.button}
          onPress={() => sendImage(imageRef)}
        />
        <Button
          icon={Link04Icon}
          label={t('share.sendLink')}
          isLoading={isCreatingLink}
          style={styles.button}
          onPress={sendLink}
        />
      </View>
      <AppText variant="small" color="textMuted">
        {t('share.linkNotice')}
      </AppText>
    </>
  );
}

export function ShareSheet({
  isVisible,
  onClose,
  ...optionsProps
}: ShareOptionsProps & { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('courses');
  return (
    <Sheet isVisible={isVisible} title={t('share.title')} onClose={onClose}>
      <ShareOptions {...optionsProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 150 },
});
