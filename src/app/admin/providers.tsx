export { ProviderStatusScreen as default } from '@/features/admin/components/ProviderStatusScreen';
