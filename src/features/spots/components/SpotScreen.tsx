import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { FavouriteButton } from '@/features/favourites/components/FavouriteButton';
import { ReportFooter } from '@/features/reports/components/ReportFooter';
import { UnsentReports } from '@/features/reports/components/UnsentReports';
import { PinToWidgetButton } from '@/features/widgets/components/PinToWidgetButton';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenHeader } from '@/shared/components/ScreenHeader';

import { SpotDetails } from './SpotDetails';
import { SpotFallback } from './SpotFallback';
import { useSpots } from '../hooks/useSpots';

export function SpotScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const { status, spots, refetch } = useSpots();
  const spot = spots.find((candidate) => candidate.id === id);

  return (
    <Screen>
      <ScreenHeader navigation="back">
        {spot && <PinToWidgetButton spotId={spot.id} />}
        {spot && <FavouriteButton spotId={spot.id} />}
      </ScreenHeader>
      <ScreenContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        {!spot && (
          <>
            <SpotFallback status={status} onRetry={refetch} />
            <UnsentReports spotId={id} />
          </>
        )}
        {spot && <SpotDetails spot={spot} allSpots={spots} />}
      </ScreenContent>
      {spot && <ReportFooter spotId={spot.id} />}
    </Screen>
  );
}
