import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePaneLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/themes';

import { StateView, type StateViewProps } from './StateView';

interface TwoPaneProps extends PropsWithChildren {
  /** The right pane's content, or null when nothing is selected. */
  detail: ReactNode;
  emptyDetail: Omit<StateViewProps, 'style'>;
}

/** The root of a tab. `children` stay mounted when the device folds, unfolds or rotates. */
export function TwoPane({ children, detail, emptyDetail }: TwoPaneProps): ReactElement {
  const styles = useStyles();
  const { isWide, listPaneWidth } = usePaneLayout();
  const insets = useSafeAreaInsets();
  // Clears a cutout or navigation bar in landscape. Absolutely positioned children ignore it.
  const sideInsets = { paddingLeft: insets.left, paddingRight: isWide ? 0 : insets.right };

  return (
    <View style={styles.row}>
      <View
        testID="list-pane"
        style={[styles.listPane, sideInsets, isWide ? { width: listPaneWidth } : styles.fill]}
      >
        {children}
      </View>
      {isWide && (
        <View testID="detail-pane" style={[styles.fill, styles.detailPane]}>
          {detail || <StateView {...emptyDetail} style={styles.fill} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.background, flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { overflow: 'hidden' },
  detailPane: { borderColor: colors.border, borderLeftWidth: 1, overflow: 'hidden' },
}));
