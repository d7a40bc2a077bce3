import { useMutation } from '@tanstack/react-query';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useAdapters } from '@/adapters/context';
import { getErrorKind } from '@/api/client';
import { buildShareUrl, createShareId } from '@/api/courses';
import { getErrorMessageKey } from '@/components/RequestErrorView';
import type { CourseContent } from '@/domain/course';
import { getReusableShareId } from '@/domain/courseDraft';
import { getCourse, recordShareId } from '@/stores/courseStore';

export interface CourseSharing {
  isCreatingLink: boolean;
  errorMessage?: string;
  sendLink: () => void;
  sendImage: (imageRef: RefObject<View | null>) => void;
}

async function getShareId(courseId: string, content: CourseContent): Promise<string> {
  const reusableShareId = getReusableShareId(getCourse(courseId), content, new Date());
  if (reusableShareId) {
    return reusableShareId;
  }
  const shareId = await createShareId(content);
  try {
    recordShareId(courseId, content, shareId);
  } catch {
    // The link works without being stored; the next share creates another.
  }
  return shareId;
}

/** Shares `content` as it is on screen, saved or not. */
export function useCourseSharing(courseId: string, content: CourseContent): CourseSharing {
  const { t } = useTranslation(['courses', 'common']);
  const { sharing } = useAdapters();
  const [errorMessage, setErrorMessage] = useState<string>();
  const linkMutation = useMutation({ mutationFn: () => getShareId(courseId, content) });

  function showSheetError(): void {
    setErrorMessage(t('share.sheetError'));
  }

  function showLinkError(error: unknown): void {
    const hasKnownCause = ['offline', 'timeout', 'rateLimited'].includes(getErrorKind(error));
    setErrorMessage(
      hasKnownCause ? t(`common:${getErrorMessageKey(error)}`) : t('share.linkError'),
    );
  }

  return {
    isCreatingLink: linkMutation.isPending,
    errorMessage,
    sendLink: () => {
      setErrorMessage(undefined);
      // Callbacks of `mutate` are skipped after unmounting, so a late link opens nothing.
      linkMutation.mutate(undefined, {
        onSuccess: (shareId) => {
          const link = { title: content.title, url: buildShareUrl(shareId) };
          sharing.shareLink(link).catch(showSheetError);
        },
        onError: showLinkError,
      });
    },
    sendImage: (imageRef) => {
      setErrorMessage(undefined);
      sharing.shareView(imageRef, content.title).catch(showSheetError);
    },
  };
}
