import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useFavouritesStore } from '@/core/storage/stores/favouritesStore';
import { useLocationStore } from '@/core/storage/stores/locationStore';
import { SpotCard } from '@/features/spots/components/SpotCard';
import { SpotListSkeleton } from '@/features/spots/components/SpotListSkeleton';
import { useSpots } from '@/features/spots/hooks/useSpots';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { LoadError } from '@/shared/components/LoadError';
import { StatusMessage } from '@/shared/components/StatusMessage';

export function FavouriteSpots() {
  const { t } = useLocalizer();
  const { status, spots, refetch } = useSpots();
  const favouriteIds = useFavouritesStore((state) => state.spotIds);
  const position = useLocationStore((state) => state.lastPosition);
  // The id of a hidden spot stays stored, so the favourite returns if the spot is restored.
  const favourites = spots.filter((spot) => favouriteIds.includes(spot.id));

  if (favouriteIds.length > 0 && status === 'loading') {
    return <SpotListSkeleton rowCount={favouriteIds.length} />;
  }
  if (favouriteIds.length > 0 && status === 'error') {
    return <LoadError onRetry={refetch} />;
  }
  if (favourites.length === 0) {
    return (
      <Card>
        <StatusMessage
          icon={Heart}
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
        >
          <Button label={t('favourites.browse')} onPress={() => router.navigate('/spots')} />
        </StatusMessage>
      </Card>
    );
  }
  return favourites.map((spot) => <SpotCard key={spot.id} spot={spot} origin={position} />);
}
