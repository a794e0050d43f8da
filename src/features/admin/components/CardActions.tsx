import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme/tokens';

type Props = { children: ReactNode };

/** Buttons that share a line, or stack when their labels do not fit. */
export function CardActions({ children }: Props) {
  return (
    <View style={styles.actions}>
      {Children.map(children, (button) => (
        <View style={styles.action}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
