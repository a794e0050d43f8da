import { useLocalSearchParams } from 'expo-router';

import { SpotFallback } from '@/features/spots/components/SpotFallback';
import { useSpots } from '@/features/spots/hooks/useSpots';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenHeader } from '@/shared/components/ScreenHeader';

import { ReportForm } from './ReportForm';

export function ReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { status, spots, refetch } = useSpots();
  const spot = spots.find((candidate) => candidate.id === id);

  if (spot) {
    return <ReportForm key={spot.id} spot={spot} />;
  }
  return (
    <Screen>
      <ScreenHeader navigation="close" />
      <ScreenContent>
        <SpotFallback status={status} onRetry={refetch} />
      </ScreenContent>
    </Screen>
  );
}
