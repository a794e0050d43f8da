import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAdapters } from '@/core/adapters/useAdapters';
import type { Spot } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { setWidgetSpotId } from '@/core/storage/stores/widgetStore';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { joinDetails } from '@/shared/text';

import { WidgetSpotRow } from './WidgetSpotRow';
import { createInstalledWidgetsQuery } from '../queries';

type Props = { spots: Spot[] };

export function InstalledWidgets({ spots }: Props) {
  const { t } = useLocalizer();
  const { widgetHost } = useAdapters();
  const { data: widgets = [], refetch } = useQuery({
    ...createInstalledWidgetsQuery(widgetHost),
    subscribed: useIsFocused(),
  });

  async function changeSpot(widgetId: string, spotId: string) {
    await setWidgetSpotId(widgetId, spotId);
    await Promise.all([refetch(), widgetHost.reloadWidgets()]);
  }

  if (widgets.length === 0) {
    return null;
  }
  return (
    <Section title={t('widgets.installed')}>
      <RowGroup>
        {widgets.map(({ id, kind, style, spotId }) => {
          const texts = {
            title:
              spots.find((spot) => spot.id === spotId)?.name ??
              t(spotId === null ? 'widgets.labels.chooseSpot' : 'widgets.labels.spotRemoved'),
            description: joinDetails([t(`widgets.kinds.${kind}`), t(`widgets.styles.${style}`)]),
          };
          // Only the system can edit an iOS widget.
          return widgetHost.platform === 'ios' ? (
            <Row key={id} {...texts} />
          ) : (
            <WidgetSpotRow
              key={id}
              {...texts}
              onChange={(newSpotId) => changeSpot(id, newSpotId)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
