import { View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/shared/theme/tokens';

/** Exported for cards that are not a plain View, such as a Touchable. */
export const cardStyle: ViewStyle = {
  gap: spacing.md,
  padding: spacing.lg,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.card,
};

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[cardStyle, style]} {...viewProps} />;
}
