import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useIsCoveredBySheet } from '@/stores/sheetStore';

interface SheetUnderlayProps extends ViewProps {
  /** The sheet that `children` belong to. Omit it for the screens. */
  sheetId?: string;
}

/**
 * Hides `children` from VoiceOver and TalkBack while a sheet covers them. A sheet is not a native
 * window, and `View` ignores `aria-modal` on both platforms.
 */
export function SheetUnderlay({ sheetId, ...viewProps }: SheetUnderlayProps): ReactElement {
  const isCovered = useIsCoveredBySheet(sheetId);

  return (
    <View
      {...viewProps}
      // Otherwise each change of `isCovered` moves the native children to another parent.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    />
  );
}
