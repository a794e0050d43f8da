export { ApproveSuggestionScreen as default } from '@/features/admin/components/ApproveSuggestionScreen';
