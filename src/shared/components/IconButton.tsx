import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii } from '@/shared/theme/tokens';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  /** The accessible name. For a toggle, name the action that a press performs. */
  label: string;
  icon: LucideIcon;
  isActive?: boolean;
};

export function IconButton({ label, icon, isActive = false, style, ...touchableProps }: Props) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isActive && styles.active, style]}
      {...touchableProps}
    >
      <Icon icon={icon} size={20} color={isActive ? colors.background : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accent },
});
