import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

type BackButtonProps = Omit<ComponentProps<typeof IconButton>, 'icon' | 'label'>;

export function BackButton(props: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon={ArrowLeft01Icon} label={t('actions.back')} {...props} />;
}
