export { EditSpotScreen as default } from '@/features/admin/components/EditSpotScreen';
