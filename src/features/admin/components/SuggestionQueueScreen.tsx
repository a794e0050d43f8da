import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Suggestion } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { PositionMap } from '@/features/suggestions/components/PositionMap';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { spacing } from '@/shared/theme/tokens';

import { QueryList } from './QueryList';
import { RejectSuggestionSheet } from './RejectSuggestionSheet';
import { SuggestionCard } from './SuggestionCard';
import { usePendingSuggestions } from '../queries/suggestions';

/** One map shows the selected suggestion: a native map in every row would exhaust the memory. */
export function SuggestionQueueScreen() {
  const { t } = useLocalizer();
  const query = usePendingSuggestions();
  const [selectedId, setSelectedId] = useState<string>();
  const [suggestionToReject, setSuggestionToReject] = useState<Suggestion | null>(null);
  const selectedSuggestion = query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0];

  return (
    <Screen>
      <ScreenHeader title={t('admin.suggestions.title')} navigation="back" />
      {selectedSuggestion && (
        <View style={styles.map}>
          <PositionMap
            position={selectedSuggestion}
            center={selectedSuggestion}
            pinLabel={selectedSuggestion.name}
          />
        </View>
      )}
      <QueryList
        query={query}
        skeletonHeight={160}
        getItemKey={(suggestion) => suggestion.id}
        renderItem={(suggestion) => (
          <SuggestionCard
            suggestion={suggestion}
            isSelected={suggestion === selectedSuggestion}
            onSelect={() => setSelectedId(suggestion.id)}
            onReject={() => setSuggestionToReject(suggestion)}
          />
        )}
        emptyState={
          <StatusMessage
            icon={Inbox}
            title={t('admin.suggestions.emptyTitle')}
            message={t('admin.suggestions.emptyMessage')}
          />
        }
      />
      {suggestionToReject && (
        <RejectSuggestionSheet
          suggestion={suggestionToReject}
          onClose={() => setSuggestionToReject(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
