import { useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { colors } from '@/shared/theme/tokens';

// On Android, ScrollView passes its own content and style to the refresh control.
type Props = Pick<ViewProps, 'children' | 'style'> & { onRefresh: () => Promise<unknown> };

/** A refresh control that spins only after a pull, not during background refetches. */
export function PullToRefresh({ onRefresh, ...viewProps }: Props) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...viewProps}
    />
  );
}
