import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { AccessibleView } from '@/shared/components/AccessibleView';
import { AppText } from '@/shared/components/AppText';
import { colors, radii, spacing } from '@/shared/theme/tokens';

type Props = { index: number; photoCount: number };

export function BlurProgress({ index, photoCount }: Props) {
  const { t } = useLocalizer();
  const label = t('photos.progress', { number: index + 1, total: photoCount });
  // The photo at `index` counts as half complete, so the bar is never empty.
  const percentage = Math.round(((index + 0.5) / photoCount) * 100);
  return (
    <AccessibleView
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}
    >
      <AppText variant="label">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
    </AccessibleView>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingBottom: spacing.xs },
  track: { borderRadius: radii.pill, backgroundColor: colors.raised },
  bar: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.accent },
});
