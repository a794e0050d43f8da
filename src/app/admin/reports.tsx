export { FlaggedReportsScreen as default } from '@/features/admin/components/FlaggedReportsScreen';
