import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  icon?: LucideIcon;
  role?: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
};

export function Chip({ label, icon: Icon, role = 'checkbox', isSelected, onPress }: Props) {
  const foreground = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {Icon && <Icon size={16} color={colors[foreground]} />}
      <AppText variant="labelStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
});
