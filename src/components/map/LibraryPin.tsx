import { memo, type ReactElement } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

import type { Size } from '@/domain/mercator';
import { useTheme } from '@/themes';

import type { PinStatus } from './types';

const VIEW_BOX = { width: 44, height: 50 };
const TIP_Y = 46;
const SELECTED_SCALE = 1.25;

const PIN_PATH = 'M22 45.5 10.2 33.3a16.5 16.5 0 1 1 23.6 0Z';
const BOOK_PATH =
  'M22 17.4c-1.6-1.5-4.2-2-7.6-1.9v11c3.4-.1 6 .4 7.6 1.9 1.6-1.5 4.2-2 7.6-1.9v-11c-3.4-.1-6 .4-7.6 1.9Zm0 0v11';

export function getPinGeometry(isSelected: boolean): Size & { tipY: number } {
  const scale = isSelected ? SELECTED_SCALE : 1;
  return { width: VIEW_BOX.width * scale, height: VIEW_BOX.height * scale, tipY: TIP_Y * scale };
}

type LibraryPinProps = { status: PinStatus; isSelected: boolean };

/** Filled when open, outlined when closed and dashed when unknown, so color is not the only cue. */
export const LibraryPin = memo(function LibraryPin({
  status,
  isSelected,
}: LibraryPinProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = getPinGeometry(isSelected);
  const color = {
    open: colors.statusOpen,
    closed: colors.statusClosed,
    unknown: colors.statusUnknown,
  }[status];
  const isFilled = status === 'open';
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
      <Ellipse cx={22} cy={TIP_Y + 1} rx={7} ry={2.5} fill="#000000" opacity={0.18} />
      <Path
        d={PIN_PATH}
        fill={isFilled ? color : colors.surface}
        stroke={isFilled ? colors.surface : color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeDasharray={status === 'unknown' ? [4, 3] : undefined}
      />
      <Path
        d={BOOK_PATH}
        fill="none"
        stroke={isFilled ? colors.surface : color}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
