import { useMutation } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Moon from 'lucide-react-native/icons/moon';

import { useAdapters } from '@/core/adapters/useAdapters';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useNow } from '@/core/time/useNow';
import type { SpotWithCondition } from '@/features/spots/hooks/useSpots';
import { Button } from '@/shared/components/Button';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { IconText } from '@/shared/components/IconText';
import { Notice } from '@/shared/components/Notice';

import { cancelAlert, createAlert } from '../alertScheduling';
import { describeAlert } from '../alertText';
import { useActiveAlerts } from '../hooks/useActiveAlerts';

type Props = { spot: SpotWithCondition };

/** Offers a dry alert on a wet spot, or shows the spot's active alert. */
export function AlertControl({ spot }: Props) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { notificationScheduler, pushGateway } = useAdapters();
  const now = useNow();
  const alert = useActiveAlerts().find((candidate) => candidate.spotId === spot.id);
  const request = useMutation({
    mutationFn: async () => {
      const permission = await pushGateway.register(t('alerts.title'));
      if (permission === 'granted') {
        await createAlert(notificationScheduler, spot);
      }
      return permission;
    },
  });

  if (alert) {
    const { outlook } = spot.condition;
    const isPostponed = outlook.kind === 'drying' && alert.notifyAt !== outlook.dryAt;
    return (
      <>
        <IconText icon={BellRing} text={describeAlert(alert, now, localizer)} />
        {isPostponed && <IconText icon={Moon} text={t('alerts.postponed')} />}
        <Button
          variant="secondary"
          icon={BellOff}
          label={t('alerts.cancel')}
          onPress={() => cancelAlert(notificationScheduler, alert)}
        />
      </>
    );
  }
  if (spot.condition.state === 'dry' || spot.condition.state === 'unknown') {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={Bell}
        label={t('alerts.create')}
        isBusy={request.isPending}
        onPress={() => request.mutate()}
      />
      {request.isError && <Notice tone="error" icon={CircleAlert} message={t('alerts.error')} />}
      {request.data === 'denied' && (
        <ConfirmationSheet
          title={t('alerts.deniedTitle')}
          message={t('alerts.deniedMessage')}
          confirmLabel={t('common.openSystemSettings')}
          onConfirm={() => {
            request.reset();
            void Linking.openSettings();
          }}
          onCancel={request.reset}
        />
      )}
    </>
  );
}
