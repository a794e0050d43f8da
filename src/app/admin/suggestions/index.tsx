export { SuggestionQueueScreen as default } from '@/features/admin/components/SuggestionQueueScreen';
