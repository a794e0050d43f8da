import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LoadError } from '@/shared/components/LoadError';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '@/shared/components/Skeleton';
import { radii, spacing } from '@/shared/theme/tokens';

type Props<Item> = {
  title: string;
  query: UseQueryResult<Item[]>;
  itemId: string;
  /** Shows `missingState` even though the item was loaded. */
  isMissing?: boolean;
  missingState: ReactElement;
  renderForm: (item: Item) => ReactElement;
};

/** Finds the item that a form edits. It keeps the item, so that no refetch discards the form. */
export function ItemLoader<Item extends { id: string }>({
  title,
  query,
  itemId,
  isMissing = false,
  missingState,
  renderForm,
}: Props<Item>) {
  const currentItem = query.data?.find(({ id }) => id === itemId);
  const [item, setItem] = useState(currentItem);
  if (!item && currentItem) {
    setItem(currentItem);
  }

  function renderPlaceholder() {
    if (isMissing || (query.isSuccess && !query.isFetching)) {
      return missingState;
    }
    return query.isFetching ? <FormSkeleton /> : <LoadError onRetry={query.refetch} />;
  }

  if (item && !isMissing) {
    return renderForm(item);
  }
  return (
    <Screen>
      <ScreenHeader title={title} navigation="close" />
      <ScreenContent>{renderPlaceholder()}</ScreenContent>
    </Screen>
  );
}

function FormSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={236} borderRadius={radii.card} />
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock height={48} />
      <SkeletonBlock width="25%" height={14} />
      <SkeletonBlock height={48} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
