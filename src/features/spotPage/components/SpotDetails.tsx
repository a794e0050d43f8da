import { View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useLocationStore } from '@/core/storage/stores/locationStore';
import { AlertControl } from '@/features/alerts/components/AlertControl';
import { ConditionCard } from '@/features/estimates/components/ConditionCard';
import { DryChanceChart } from '@/features/estimates/components/DryChanceChart';
import { LastUpdatedNotice } from '@/features/estimates/components/LastUpdatedNotice';
import { WeatherChart } from '@/features/estimates/components/WeatherChart';
import { WeatherCredits } from '@/features/estimates/components/WeatherCredits';
import { RecentReports } from '@/features/reports/components/RecentReports';
import { UnsentReports } from '@/features/reports/components/UnsentReports';
import { SpotCard } from '@/features/spots/components/SpotCard';
import type { SpotWithCondition } from '@/features/spots/hooks/useSpots';
import { sortByDistance } from '@/features/spots/spotOrder';
import { AppText } from '@/shared/components/AppText';
import { Section } from '@/shared/components/Section';
import { computeDistanceMeters } from '@/shared/geography';
import { joinDetails } from '@/shared/text';

import { DirectionsCard } from './DirectionsCard';

const NEARBY_SPOT_COUNT = 3;

type Props = { spot: SpotWithCondition; allSpots: SpotWithCondition[] };

export function SpotDetails({ spot, allSpots }: Props) {
  const { t, formatDistance } = useLocalizer();
  const position = useLocationStore((state) => state.lastPosition);
  const { hourly, memberCount } = spot.condition;
  const otherSpots = allSpots.filter((candidate) => candidate.id !== spot.id);
  const nearbySpots = sortByDistance(otherSpots, spot).slice(0, NEARBY_SPOT_COUNT);

  return (
    <>
      <View>
        <AppText role="heading" variant="title">
          {spot.name}
        </AppText>
        <AppText variant="label" color="secondaryText">
          {joinDetails([
            t(`spots.areas.${spot.area}`),
            t(`spots.surfaces.${spot.surface}`),
            t(`spots.covers.${spot.covered}`),
            position && formatDistance(computeDistanceMeters(position, spot)),
          ])}
        </AppText>
      </View>
      <LastUpdatedNotice />
      <ConditionCard condition={spot.condition} position={spot}>
        <AlertControl spot={spot} />
      </ConditionCard>
      <UnsentReports spotId={spot.id} />
      {hourly.length > 0 && (
        <>
          <Section title={t('estimates.dryChanceTitle')}>
            <DryChanceChart hourly={hourly} memberCount={memberCount} />
          </Section>
          <Section title={t('estimates.weatherTitle', { count: hourly.length })}>
            <WeatherChart hourly={hourly} position={spot} />
          </Section>
        </>
      )}
      <RecentReports spotId={spot.id} />
      <Section title={t('spots.gettingThere')}>
        <DirectionsCard spot={spot} />
      </Section>
      {nearbySpots.length > 0 && (
        <Section title={t('spots.nearby')}>
          {nearbySpots.map((nearbySpot) => (
            <SpotCard key={nearbySpot.id} spot={nearbySpot} origin={spot} />
          ))}
        </Section>
      )}
      <WeatherCredits />
    </>
  );
}
