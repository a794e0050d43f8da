export { AdminSpotListScreen as default } from '@/features/admin/components/AdminSpotListScreen';
