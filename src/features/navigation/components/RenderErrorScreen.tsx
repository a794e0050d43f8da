import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { queryClient } from '@/core/api/queryClient';
import { deletePersistedQueries } from '@/core/api/queryPersistence';
import { LayoutDirection } from '@/core/i18n/LayoutDirection';
import { getCurrentLocalizer } from '@/core/i18n/localizer';
import { LocalizerContext } from '@/core/i18n/useLocalizer';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { StatusMessage } from '@/shared/components/StatusMessage';

/** The root error boundary. It renders outside AppProviders. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  const localizer = getCurrentLocalizer();
  const { t } = localizer;

  // A malformed cached response would fail the next render too.
  async function clearCacheAndRetry() {
    queryClient.clear();
    await deletePersistedQueries();
    await retry();
  }

  return (
    <LocalizerContext value={localizer}>
      <LayoutDirection>
        <Screen>
          <StatusMessage
            icon={TriangleAlert}
            title={t('common.crashTitle')}
            message={t('common.crashMessage')}
          >
            <Button label={t('common.retry')} onPress={clearCacheAndRetry} />
          </StatusMessage>
        </Screen>
      </LayoutDirection>
    </LocalizerContext>
  );
}
