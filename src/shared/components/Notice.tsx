import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';

type Props = {
  icon: LucideIcon;
  message: string;
  tone?: 'info' | 'error';
  style?: StyleProp<ViewStyle>;
};

/** A short message shown beside content, such as a failed send or a stale cache. */
export function Notice({ icon: Icon, message, tone = 'info', style }: Props) {
  const isError = tone === 'error';
  return (
    <View
      accessible
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, style]}
    >
      <View>
        <Icon size={16} color={isError ? colors.danger : colors.secondaryText} />
      </View>
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  message: { flexShrink: 1 },
});
