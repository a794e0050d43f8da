import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { FavouriteButton } from '@/features/favourites/components/FavouriteButton';
import { ReportFooter } from '@/features/reports/components/ReportFooter';
import { UnsentReports } from '@/features/reports/components/UnsentReports';
import { useScrollResetAfterReport } from '@/features/reports/hooks/useScrollResetAfterReport';
import { SpotFallback } from '@/features/spots/components/SpotFallback';
import { useSpots } from '@/features/spots/hooks/useSpots';
import { PinToWidgetButton } from '@/features/widgets/components/PinToWidgetButton';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenHeader } from '@/shared/components/ScreenHeader';

import { SpotDetails } from './SpotDetails';

// The scroll offset at which the first line of the spot's name is under the header.
const NAME_SCROLL_OFFSET = 40;

export function SpotScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const { status, spots, refetch } = useSpots();
  const spot = spots.find((candidate) => candidate.id === id);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const scrollViewRef = useScrollResetAfterReport(id);

  return (
    <Screen>
      <ScreenHeader navigation="back" compactTitle={isNameHidden ? spot?.nameShort : undefined}>
        {spot && <PinToWidgetButton spotId={spot.id} />}
        {spot && <FavouriteButton spotId={spot.id} />}
      </ScreenHeader>
      <ScreenContent
        ref={scrollViewRef}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
        onScroll={(event) =>
          setIsNameHidden(event.nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
        }
      >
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
