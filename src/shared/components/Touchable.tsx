import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/shared/theme/tokens';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A Pressable with the app's pressed and disabled appearance. The default role is button. */
export function Touchable({
  style,
  disabled,
  accessibilityLanguage,
  ...pressableProps
}: TouchableProps) {
  const { language } = useLocalizer();
  return (
    <Pressable
      role="button"
      accessibilityLanguage={accessibilityLanguage ?? language}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
