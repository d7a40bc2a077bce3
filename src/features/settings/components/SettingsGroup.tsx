import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { SectionTitle } from '@/components/SectionTitle';
import { Separator } from '@/components/Separator';
import { spacing } from '@/themes';

/** A card of rows with a separator between them. */
export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle title={title} />}
      <Card style={styles.card}>
        {Children.map(children, (child, index) => (
          <Fragment>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { overflow: 'hidden', padding: 0 },
});
