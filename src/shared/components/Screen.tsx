import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/shared/theme/tokens';

type Props = Pick<ViewProps, 'children' | 'onAccessibilityEscape'>;

/** The root of a screen. It holds a ScreenHeader, a ScreenContent or list, and a ScreenFooter. */
export function Screen(viewProps: Props) {
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]} {...viewProps} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
