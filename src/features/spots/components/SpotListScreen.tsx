import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useLocationStore } from '@/core/storage/stores/locationStore';
import { LastUpdatedNotice } from '@/features/estimates/components/LastUpdatedNotice';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { LoadError } from '@/shared/components/LoadError';
import { PullToRefresh } from '@/shared/components/PullToRefresh';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SearchField } from '@/shared/components/SearchField';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { spacing } from '@/shared/theme/tokens';

import { SpotCard } from './SpotCard';
import { SpotFilterChips } from './SpotFilterChips';
import { SpotListSkeleton } from './SpotListSkeleton';
import { useSpots } from '../hooks/useSpots';
import { filterSpots, NO_FILTERS } from '../spotFilters';
import { sortByDistance } from '../spotOrder';
import { searchSpots } from '../spotSearch';

export function SpotListScreen() {
  const { t } = useLocalizer();
  const { status, spots, refetch } = useSpots();
  const position = useLocationStore((state) => state.lastPosition);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const listRef = useRef<FlashListRef<(typeof spots)[number]>>(null);

  const sortedSpots = position ? sortByDistance(spots, position) : spots;
  const visibleSpots = searchSpots(filterSpots(sortedSpots, filters), deferredQuery);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, deferredQuery]);

  function clearFilters() {
    setFilters(NO_FILTERS);
    setQuery('');
  }

  function renderEmptyState() {
    if (status === 'loading') {
      return <SpotListSkeleton rowCount={6} />;
    }
    if (status === 'error') {
      return <LoadError onRetry={refetch} />;
    }
    if (spots.length === 0) {
      return (
        <StatusMessage
          icon={MapPinOff}
          title={t('spots.emptyTitle')}
          message={t('spots.emptyMessage')}
        />
      );
    }
    return (
      <StatusMessage
        icon={SearchX}
        title={t('spots.noMatchTitle')}
        message={t('spots.noMatchMessage')}
      >
        <Button variant="secondary" label={t('spots.showAll')} onPress={clearFilters} />
      </StatusMessage>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('tabs.spots')} />
      <View style={styles.controls}>
        <SearchField label={t('spots.search')} value={query} onChangeText={setQuery} />
        <SpotFilterChips filters={filters} onChange={setFilters} />
      </View>
      <FlashList
        ref={listRef}
        data={visibleSpots}
        keyExtractor={(spot) => spot.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <SpotCard spot={item} origin={position} />
          </View>
        )}
        ListHeaderComponent={
          <>
            <LastUpdatedNotice style={styles.row} />
            {visibleSpots.length > 0 && (
              <View style={[styles.row, styles.captions]}>
                <AppText variant="caption" color="secondaryText">
                  {t(position ? 'spots.nearestFirst' : 'spots.alphabetical')}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                  {t('spots.stripLegend')}
                </AppText>
              </View>
            )}
          </>
        }
        ListEmptyComponent={renderEmptyState()}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        maintainVisibleContentPosition={{ disabled: true }}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.lg },
  row: { marginBottom: spacing.md },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
