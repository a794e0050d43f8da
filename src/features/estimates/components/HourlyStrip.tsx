import { StyleSheet, View } from 'react-native';

import type { HourlyForecast } from '@/core/api/types';
import { colors, radii } from '@/shared/theme/tokens';

type Props = { hourly: HourlyForecast[] };

/** One coloured segment per hour. The parent's accessible name describes it. */
export function HourlyStrip({ hourly }: Props) {
  return (
    <View aria-hidden style={styles.strip}>
      {hourly.map((entry) => (
        <View key={entry.hour} style={[styles.segment, { backgroundColor: colors[entry.state] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 5, borderRadius: radii.pill },
});
