import type { Spot } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useFavouritesStore } from '@/core/storage/stores/favouritesStore';
import { SpotListSkeleton } from '@/features/spots/components/SpotListSkeleton';
import { SpotPicker } from '@/features/spots/components/SpotPicker';
import { LoadError } from '@/shared/components/LoadError';
import { joinDetails } from '@/shared/text';

import { useWidgetSpots } from '../hooks/useWidgetSpots';

type Props = { onSelect: (spot: Spot) => void };

export function WidgetSpotPicker({ onSelect }: Props) {
  const { t } = useLocalizer();
  const { status, spots, refetch } = useWidgetSpots();
  const favouriteIds = useFavouritesStore((state) => state.spotIds);

  if (status === 'loading') {
    return <SpotListSkeleton rowCount={4} />;
  }
  if (status === 'error') {
    return <LoadError onRetry={refetch} />;
  }
  return (
    <SpotPicker
      spots={spots}
      describeSpot={({ id, area }) =>
        joinDetails([t(`spots.areas.${area}`), favouriteIds.includes(id) && t('tabs.favourites')])
      }
      onSelect={onSelect}
    />
  );
}
