import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RouteBadge } from '@/components/RouteBadge';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/themes';

import { useLibraryText } from '../hooks/useLibraryText';

/** A transfer center can have 50 routes, so a list longer than this starts collapsed. */
const MAX_UNCOLLAPSED_COUNT = 12;
const COLLAPSED_COUNT = 9;

export function RouteList({
  badges,
}: {
  badges: ComponentProps<typeof RouteBadge>[];
}): ReactElement {
  const { t } = useLibraryText();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && badges.length > MAX_UNCOLLAPSED_COUNT;

  return (
    <View>
      <View accessible style={styles.badges}>
        {(isCollapsed ? badges.slice(0, COLLAPSED_COUNT) : badges).map((badge) => (
          <RouteBadge key={badge.label} {...badge} />
        ))}
      </View>
      {isCollapsed && (
        <Touchable style={styles.expandButton} onPress={() => setIsExpanded(true)}>
          <AppText variant="captionStrong" color="primary">
            {t('access.showAllRoutes', { count: badges.length })}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  expandButton: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
  },
});
