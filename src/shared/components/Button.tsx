import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger';

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: LucideIcon;
  variant?: Variant;
  isBusy?: boolean;
};

const variantColors: Record<Variant, { background: ColorName; foreground: ColorName }> = {
  primary: { background: 'accent', foreground: 'background' },
  secondary: { background: 'raised', foreground: 'text' },
  danger: { background: 'raised', foreground: 'danger' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: Props) {
  const { background, foreground } = variantColors[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} size={20} color={colors[foreground]} />}
      <AppText variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
