import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/themes';

export const SHELF_BOARD_HEIGHT = 9;

const WOOD_COLORS = {
  light: { top: '#C89B69', front: '#AF7F4E' },
  dark: { top: '#7D5C3B', front: '#5E432A' },
};

export function ShelfBoard({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[useStyles().board, style]} />;
}

const useStyles = createThemedStyles(({ scheme }) => ({
  board: {
    backgroundColor: WOOD_COLORS[scheme].front,
    borderRadius: 2,
    borderTopColor: WOOD_COLORS[scheme].top,
    borderTopWidth: 3,
    boxShadow: '0 5px 8px -2px rgba(47, 28, 10, 0.25)',
    height: SHELF_BOARD_HEIGHT,
    pointerEvents: 'none',
  },
}));
