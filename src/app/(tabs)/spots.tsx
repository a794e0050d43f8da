export { SpotListScreen as default } from '@/features/spots/components/SpotListScreen';
