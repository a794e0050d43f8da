import { useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { StatusMessage } from '@/shared/components/StatusMessage';

import { ItemLoader } from './ItemLoader';
import { SpotForm } from './SpotForm';
import {
  isAlreadyReviewedError,
  useApproveSuggestion,
  usePendingSuggestions,
} from '../queries/suggestions';
import { getSuggestionValues } from '../spotForm';

export function ApproveSuggestionScreen() {
  const { t } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePendingSuggestions();
  const mutation = useApproveSuggestion(id);
  const title = t('admin.suggestions.approveTitle');
  return (
    <ItemLoader
      key={id}
      title={title}
      query={query}
      itemId={id}
      isMissing={isAlreadyReviewedError(mutation.error)}
      missingState={
        <StatusMessage
          icon={Inbox}
          title={t('common.notFoundTitle')}
          message={t('admin.suggestions.alreadyReviewed')}
        />
      }
      renderForm={(suggestion) => (
        <SpotForm
          title={title}
          defaultValues={getSuggestionValues(suggestion)}
          mutation={mutation}
          suggestionNote={suggestion.note}
        />
      )}
    />
  );
}
