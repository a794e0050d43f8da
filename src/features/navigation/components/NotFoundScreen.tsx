import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { StatusMessage } from '@/shared/components/StatusMessage';

export function NotFoundScreen() {
  const { t } = useLocalizer();
  return (
    <Screen>
      <ScreenContent>
        <StatusMessage
          icon={Signpost}
          title={t('common.notFoundTitle')}
          message={t('common.notFoundMessage')}
        >
          <Button label={t('common.openMap')} onPress={() => router.dismissTo('/')} />
        </StatusMessage>
      </ScreenContent>
    </Screen>
  );
}
