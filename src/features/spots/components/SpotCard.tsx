import Umbrella from 'lucide-react-native/icons/umbrella';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useNow } from '@/core/time/useNow';
import { HourlyStrip } from '@/features/estimates/components/HourlyStrip';
import { StateBadge } from '@/features/estimates/components/StateBadge';
import { describeStateChanges } from '@/features/estimates/hourlyText';
import { formatOutlookSummary } from '@/features/estimates/outlookText';
import { AppText } from '@/shared/components/AppText';
import { cardStyle } from '@/shared/components/Card';
import { Touchable } from '@/shared/components/Touchable';
import { computeDistanceMeters, type Coordinate } from '@/shared/geography';
import { useIsTextLarge } from '@/shared/hooks/useIsTextLarge';
import { openSpot } from '@/shared/navigation';
import { joinDetails } from '@/shared/text';
import { colors, spacing } from '@/shared/theme/tokens';

import type { SpotWithCondition } from '../hooks/useSpots';

const STRIP_HOUR_COUNT = 12;

type Props = {
  spot: SpotWithCondition;
  /** The position that the distance is measured from; null shows no distance. */
  origin: Coordinate | null;
};

export function SpotCard({ spot, origin }: Props) {
  const localizer = useLocalizer();
  const { t, formatAge, formatDistance } = localizer;
  const now = useNow();
  const isTextLarge = useIsTextLarge();
  const { state, outlook, reportedAt, isReportedClosed } = spot.condition;
  const hourly = spot.condition.hourly.slice(0, STRIP_HOUR_COUNT);
  const isCovered = spot.covered !== 'no';
  const distance = origin && formatDistance(computeDistanceMeters(origin, spot));
  const details = [
    isReportedClosed && t('estimates.reportedClosed'),
    formatOutlookSummary(outlook, now, localizer),
  ];
  const spokenParts = [
    spot.name,
    t(`states.${state}`),
    reportedAt !== null && t('estimates.reportAge', { age: formatAge(reportedAt, now) }),
    ...details,
    isCovered && t(`spots.covers.${spot.covered}`),
    distance,
    ...describeStateChanges(hourly, localizer),
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => openSpot(spot.id)}
      style={[cardStyle, !isTextLarge && styles.row]}
    >
      <StateBadge state={state} isReported={reportedAt !== null} />
      <View style={[styles.content, !isTextLarge && styles.expanded]}>
        <View style={!isTextLarge && styles.titleLine}>
          <AppText variant="bodyStrong" style={!isTextLarge && styles.expanded}>
            {spot.name}
          </AppText>
          {distance !== null && (
            <AppText variant="caption" color="secondaryText">
              {distance}
            </AppText>
          )}
        </View>
        <View style={styles.detailLine}>
          <AppText variant="label" color="secondaryText" style={styles.details}>
            <AppText variant="labelStrong" color={state}>
              {t(`states.${state}`)}
            </AppText>
            {` · ${joinDetails(details)}`}
          </AppText>
          {isCovered && <Umbrella size={14} color={colors.secondaryText} />}
        </View>
        {hourly.length > 0 && <HourlyStrip hourly={hourly} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  content: { gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  expanded: { flex: 1 },
  detailLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  details: { flexShrink: 1 },
});
