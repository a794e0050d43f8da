import { useLocalizer } from '@/core/i18n/useLocalizer';
import { SpotListSkeleton } from '@/features/spots/components/SpotListSkeleton';
import { useSpots } from '@/features/spots/hooks/useSpots';
import { LoadError } from '@/shared/components/LoadError';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenHeader } from '@/shared/components/ScreenHeader';

import { WidgetSetup } from './WidgetSetup';

export function WidgetsScreen() {
  const { t } = useLocalizer();
  const { status, refetch } = useSpots();
  return (
    <Screen>
      <ScreenHeader title={t('widgets.title')} navigation="back" />
      <ScreenContent>
        {status === 'loading' && <SpotListSkeleton rowCount={1} />}
        {status === 'error' && <LoadError onRetry={refetch} />}
        <WidgetSetup />
      </ScreenContent>
    </Screen>
  );
}
