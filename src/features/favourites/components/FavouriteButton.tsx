import * as Haptics from 'expo-haptics';
import Heart from 'lucide-react-native/icons/heart';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useFavouritesStore } from '@/core/storage/stores/favouritesStore';
import { IconButton } from '@/shared/components/IconButton';

type Props = { spotId: string };

export function FavouriteButton({ spotId }: Props) {
  const { t } = useLocalizer();
  const isFavourite = useFavouritesStore((state) => state.spotIds.includes(spotId));

  function toggleFavourite() {
    void Haptics.selectionAsync();
    useFavouritesStore.setState(({ spotIds }) => ({
      spotIds: isFavourite ? spotIds.filter((id) => id !== spotId) : [...spotIds, spotId],
    }));
  }

  return (
    <IconButton
      icon={Heart}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
      isActive={isFavourite}
      onPress={toggleFavourite}
    />
  );
}
