export { MapScreen as default } from '@/features/map/components/MapScreen';
