import { useFavouritesStore } from '@/core/storage/stores/favouritesStore';
import { useWidgetStore } from '@/core/storage/stores/widgetStore';
import { useSpots } from '@/features/spots/hooks/useSpots';

/** All spots: the pinned one, then the favourites, then the others. */
export function useWidgetSpots(): ReturnType<typeof useSpots> {
  const { spots, ...result } = useSpots();
  const favouriteIds = useFavouritesStore((state) => state.spotIds);
  const pinnedSpotId = useWidgetStore((state) => state.pinnedSpotId);
  const orderedSpots = new Set([
    ...spots.filter((spot) => spot.id === pinnedSpotId),
    ...spots.filter((spot) => favouriteIds.includes(spot.id)),
    ...spots,
  ]);
  return { ...result, spots: [...orderedSpots] };
}
