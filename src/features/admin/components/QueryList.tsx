import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useNow } from '@/core/time/useNow';
import { LoadError } from '@/shared/components/LoadError';
import { Notice } from '@/shared/components/Notice';
import { PullToRefresh } from '@/shared/components/PullToRefresh';
import { Skeleton, SkeletonBlock } from '@/shared/components/Skeleton';
import { radii, spacing } from '@/shared/theme/tokens';

const SKELETON_ROW_COUNT = 4;

type Props<Item> = {
  query: UseQueryResult<Item[]>;
  /** The items to show, if not all of the query's. */
  items?: Item[];
  skeletonHeight: number;
  emptyState?: ReactElement;
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
};

/** A list with the loading, error, empty and outdated states of `query`. */
export function QueryList<Item>({
  query,
  items,
  skeletonHeight,
  emptyState,
  getItemKey,
  renderItem,
}: Props<Item>) {
  const { t, formatDayTime } = useLocalizer();
  const now = useNow();
  const insets = useSafeAreaInsets();

  function renderEmptyList() {
    if (query.isPending) {
      return (
        <Skeleton style={styles.skeleton}>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
            <SkeletonBlock key={index} height={skeletonHeight} borderRadius={radii.card} />
          ))}
        </Skeleton>
      );
    }
    return query.isLoadingError ? <LoadError onRetry={query.refetch} /> : emptyState;
  }

  return (
    <FlashList
      data={items ?? query.data ?? []}
      keyExtractor={getItemKey}
      // The key stops a recycled cell from passing one item's state to another.
      renderItem={({ item }) => (
        <View key={getItemKey(item)} style={styles.row}>
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={
        query.isRefetchError ? (
          <Notice
            icon={CloudOff}
            message={t('estimates.lastUpdated', { time: formatDayTime(query.dataUpdatedAt, now) })}
            style={styles.row}
          />
        ) : null
      }
      ListEmptyComponent={renderEmptyList()}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, { paddingBottom: insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  row: { marginBottom: spacing.md },
  skeleton: { gap: spacing.md },
});
