export { SpotScreen as default } from '@/features/spots/components/SpotScreen';
