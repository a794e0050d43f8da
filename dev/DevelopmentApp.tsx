import { StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { Adapters } from '@/core/adapters/Adapters';
import { colors, radii, spacing } from '@/shared/theme/tokens';

type Props = { adapters: Adapters };

/** The app, with a label while the server reads weather from the stand-in. */
export function DevelopmentApp({ adapters }: Props) {
  return (
    <View style={styles.container}>
      <App adapters={adapters} />
      {process.env.EXPO_PUBLIC_IS_DEMO_WEATHER === 'true' && (
        <Text style={styles.label}>Demo weather</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.background },
  label: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
    backgroundColor: colors.rain,
    color: colors.background,
    fontSize: 10,
    fontWeight: '700',
    lineHeight: 14,
    pointerEvents: 'none',
  },
});
