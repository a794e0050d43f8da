import { StyleSheet, View } from 'react-native';

import type { SpotState } from '@/core/api/types';
import { colors, radii } from '@/shared/theme/tokens';

import { stateIcons } from '../stateIcons';

type Props = { state: SpotState; size?: number; isReported?: boolean };

/** A state's colour and glyph. The caller shows the state's name beside it. */
export function StateBadge({ state, size = 36, isReported = false }: Props) {
  const Icon = stateIcons[state];
  return (
    <View
      aria-hidden
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[state] }]}
    >
      {isReported && <View style={styles.ring} />}
      <Icon size={Math.round(size * 0.58)} strokeWidth={2.75} color={colors.background} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  ring: {
    position: 'absolute',
    inset: -4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.text,
  },
});
