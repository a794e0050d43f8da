export { FavouritesScreen as default } from '@/features/favourites/components/FavouritesScreen';
