import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/shared/theme/tokens';

import { Card } from './Card';

type Props = { role?: 'radiogroup'; children: ReactNode };

/** A card of Rows with separators between them. */
export function RowGroup({ role, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card role={role} style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
  separator: { height: 1, marginStart: spacing.lg, backgroundColor: colors.border },
});
