import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme/tokens';

import { Overline } from './Overline';

type Props = { title: string; children: ReactNode };

export function Section({ title, children }: Props) {
  return (
    <View style={styles.section}>
      <Overline role="heading" aria-label={title}>
        {title}
      </Overline>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
});
