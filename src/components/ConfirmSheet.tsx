import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <AppText color="textMuted">{message}</AppText>
      <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
