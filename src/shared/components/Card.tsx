import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/shared/theme/tokens';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

/** For cards that are not a plain View, such as a Touchable. */
export const cardStyle: ViewStyle = styles.card;
