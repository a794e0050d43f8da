import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { applyOpacity, type ColorName, colors, radii, spacing } from '@/shared/theme/tokens';

type Props = { label: string; icon?: LucideIcon; color?: ColorName };

/** A status or count in a tinted pill. */
export function Badge({ label, icon: Icon, color = 'secondaryText' }: Props) {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(colors[color], 0.14) }]}>
      {Icon && <Icon size={14} strokeWidth={2.5} color={colors[color]} />}
      <AppText variant="labelStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
