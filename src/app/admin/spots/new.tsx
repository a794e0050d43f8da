export { NewSpotScreen as default } from '@/features/admin/components/NewSpotScreen';
