import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/themes';

export function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  separator: { backgroundColor: colors.border, height: 1 },
}));
