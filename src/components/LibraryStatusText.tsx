import type { ReactElement } from 'react';

import type { Library } from '@/domain/library';
import { getStatusTone } from '@/domain/openStatus';
import { useOpenStatus } from '@/hooks/useOpenStatus';
import { joinParts } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/useFormatters';
import { useToday } from '@/stores/clockStore';

import { AppText, type AppTextProps } from './AppText';
import { STATUS_COLORS } from './statusColors';

/** The live status in one line: "Closed today · Opens tomorrow 10:00". */
export function LibraryStatusText({
  library,
  ...textProps
}: AppTextProps & { library: Library }): ReactElement {
  const status = useOpenStatus(library);
  const { headline, detail } = useFormatters().formatStatus(status, useToday());
  return (
    <AppText variant="captionStrong" color={STATUS_COLORS[getStatusTone(status)]} {...textProps}>
      {joinParts(headline, detail)}
    </AppText>
  );
}
