import CircleAlert from 'lucide-react-native/icons/circle-alert';

import type { Suggestion } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { Notice } from '@/shared/components/Notice';
import { RequestErrorNotice } from '@/shared/forms/RequestErrorNotice';

import { isAlreadyReviewedError, useRejectSuggestion } from '../queries/suggestions';

type Props = { suggestion: Suggestion; onClose: () => void };

export function RejectSuggestionSheet({ suggestion, onClose }: Props) {
  const { t } = useLocalizer();
  const mutation = useRejectSuggestion();
  return (
    <ConfirmationSheet
      isDestructive
      title={t('admin.suggestions.rejectTitle')}
      message={t('admin.suggestions.rejectMessage', { name: suggestion.name })}
      confirmLabel={t('admin.suggestions.reject')}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate(suggestion.id, { onSuccess: onClose })}
      onCancel={onClose}
    >
      {isAlreadyReviewedError(mutation.error) ? (
        <Notice tone="error" icon={CircleAlert} message={t('admin.suggestions.alreadyReviewed')} />
      ) : (
        <RequestErrorNotice mutation={mutation} />
      )}
    </ConfirmationSheet>
  );
}
