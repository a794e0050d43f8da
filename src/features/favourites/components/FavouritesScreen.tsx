import { useQueryClient } from '@tanstack/react-query';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { AlertList } from '@/features/alerts/components/AlertList';
import { LastUpdatedNotice } from '@/features/estimates/components/LastUpdatedNotice';
import { WidgetSetup } from '@/features/widgets/components/WidgetSetup';
import { AppText } from '@/shared/components/AppText';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenHeader } from '@/shared/components/ScreenHeader';

import { FavouriteSpots } from './FavouriteSpots';

export function FavouritesScreen() {
  const { t } = useLocalizer();
  const queryClient = useQueryClient();
  return (
    <Screen>
      <ScreenHeader title={t('tabs.favourites')} />
      <ScreenContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <LastUpdatedNotice />
        <FavouriteSpots />
        <AlertList />
        <AppText role="heading" variant="heading">
          {t('widgets.title')}
        </AppText>
        <WidgetSetup />
      </ScreenContent>
    </Screen>
  );
}
