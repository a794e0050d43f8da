import CloudRain from 'lucide-react-native/icons/cloud-rain';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useNow } from '@/core/time/useNow';
import { StateBadge } from '@/features/estimates/components/StateBadge';
import { getStateAtHour } from '@/features/estimates/condition';
import { formatDryTime } from '@/features/estimates/outlookText';
import type { SpotWithCondition } from '@/features/spots/hooks/useSpots';
import { AccessibleView } from '@/shared/components/AccessibleView';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { Overline } from '@/shared/components/Overline';
import { Touchable } from '@/shared/components/Touchable';
import { computeDistanceMeters } from '@/shared/geography';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { openSpot } from '@/shared/navigation';
import { joinDetails } from '@/shared/text';
import { colors, spacing } from '@/shared/theme/tokens';

import type { StartPoint } from '../hooks/useStartPoint';
import type { NearestDryResult } from '../nearestDry';

type Props = {
  result: NearestDryResult;
  startPoint: StartPoint;
  hourOffset: number;
  onClose: () => void;
};

export function NearestDryCard({ result, startPoint, hourOffset, onClose }: Props) {
  const localizer = useLocalizer();
  const { t, formatDistance } = localizer;
  const now = useNow();
  const heading = t(result.kind === 'dry' ? 'map.nearestDry' : 'map.driesFirst');
  useAnnouncement(result.spot ? `${heading}, ${result.spot.name}` : t('map.noDrySpot'));

  function formatStartDistance(spot: SpotWithCondition): string | null {
    const distanceMeters = computeDistanceMeters(startPoint, spot);
    if (distanceMeters === 0) {
      return null;
    }
    const distance = formatDistance(distanceMeters);
    const name = startPoint.nameShort;
    return name ? t('map.distanceFrom', { distance, name }) : distance;
  }

  function renderSpot(spot: SpotWithCondition) {
    const state = getStateAtHour(spot.condition, hourOffset);
    const stateName = t(`states.${state}`);
    const details = joinDetails([
      result.kind === 'driesFirst' && formatDryTime(result.dryAt, now, localizer),
      t(`spots.areas.${spot.area}`),
      spot.covered !== 'no' && t(`spots.covers.${spot.covered}`),
      formatStartDistance(spot),
    ]);
    return (
      <Touchable
        aria-label={`${heading} ${spot.name} ${joinDetails([stateName, details])}`}
        onPress={() => openSpot(spot.id)}
        style={styles.row}
      >
        <StateBadge state={state} size={40} />
        <View style={styles.text}>
          <Overline style={styles.heading}>{heading}</Overline>
          <AppText variant="bodyStrong" style={styles.heading}>
            {spot.name}
          </AppText>
          <AppText variant="label" color="secondaryText">
            <AppText variant="labelStrong" color={state}>
              {stateName}
            </AppText>
            {` · ${details}`}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false}>
        {result.spot ? (
          renderSpot(result.spot)
        ) : (
          <AccessibleView style={styles.row}>
            <CloudRain size={32} color={colors.rain} />
            <View style={styles.text}>
              <AppText variant="bodyStrong" style={styles.heading}>
                {t('map.noDrySpot')}
              </AppText>
              <AppText variant="label" color="secondaryText">
                {t(result.kind === 'noneDries' ? 'map.noneDries' : 'estimates.forecastUnavailable')}
              </AppText>
            </View>
          </AccessibleView>
        )}
      </ScrollView>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} style={styles.closeButton} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  heading: { marginEnd: spacing.xl },
  closeButton: { position: 'absolute', top: 0, end: 0, borderWidth: 0 },
});
