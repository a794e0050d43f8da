import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';

type Props = { title: string; children: ReactNode };

export function Section({ title, children }: Props) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color="accent">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
});
