import { useAdapters } from '@/core/adapters/useAdapters';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useNow } from '@/core/time/useNow';
import { useSpots } from '@/features/spots/hooks/useSpots';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { openSpot } from '@/shared/navigation';

import { AlertRow } from './AlertRow';
import { cancelAlert } from '../alertScheduling';
import { describeAlert } from '../alertText';
import { useActiveAlerts } from '../hooks/useActiveAlerts';

/** Renders nothing while there is no active alert. */
export function AlertList() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { notificationScheduler } = useAdapters();
  const { spots } = useSpots();
  const alerts = useActiveAlerts();
  const now = useNow();
  const rows = spots.flatMap((spot) =>
    alerts.filter((alert) => alert.spotId === spot.id).map((alert) => ({ spot, alert })),
  );

  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('alerts.title')}>
      <RowGroup>
        {rows.map(({ spot, alert }) => (
          <AlertRow
            key={spot.id}
            title={spot.name}
            description={describeAlert(alert, now, localizer)}
            dismissLabel={`${t('alerts.cancel')}, ${spot.name}`}
            onPress={() => openSpot(spot.id)}
            onDismiss={() => cancelAlert(notificationScheduler, alert)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
