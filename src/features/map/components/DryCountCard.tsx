import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { groundStateValues, spotStateValues } from '@/core/api/generated/schema';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { StateBadge } from '@/features/estimates/components/StateBadge';
import { getStateAtHour } from '@/features/estimates/condition';
import type { SpotWithCondition } from '@/features/spots/hooks/useSpots';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { SkeletonBlock } from '@/shared/components/Skeleton';
import { SplitLine } from '@/shared/components/SplitLine';
import { colors, radii, spacing } from '@/shared/theme/tokens';

import { hasReportRing } from '../pins';
import { formatDryCount } from '../timeline';

const SYMBOL_SIZE = 15;

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.legendItem}>
      {children}
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

type Props = {
  /** Empty while the spots load. */
  spots: SpotWithCondition[];
  hourOffset: number;
};

/** The number of dry spots at the slider's hour, and the legend of the pins. */
export function DryCountCard({ spots, hourOffset }: Props) {
  const { t } = useLocalizer();
  const hasUnknownPin = spots.some(
    (spot) => getStateAtHour(spot.condition, hourOffset) === 'unknown',
  );
  const legendStates = hasUnknownPin ? spotStateValues : groundStateValues;

  return (
    <Card style={styles.card}>
      <SplitLine>
        {spots.length === 0 ? (
          <SkeletonBlock width={140} height={28} />
        ) : (
          <AppText role="heading" variant="heading">
            {formatDryCount(spots, hourOffset, t)}
          </AppText>
        )}
        {spots.some((spot) => hasReportRing(spot.condition, 0)) && (
          <LegendItem label={t('map.reported')}>
            <View style={styles.ring} />
          </LegendItem>
        )}
      </SplitLine>
      <View style={styles.legend}>
        {legendStates.map((state) => (
          <LegendItem key={state} label={t(`states.${state}`)}>
            <StateBadge state={state} size={SYMBOL_SIZE} />
          </LegendItem>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 10 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  ring: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.text,
  },
});
