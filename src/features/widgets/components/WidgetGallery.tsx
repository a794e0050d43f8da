import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/core/adapters/useAdapters';
import {
  WIDGET_KINDS,
  type WidgetKind,
  type WidgetStyle,
} from '@/core/adapters/widgetHost/widgetTypes';
import type { Spot } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useWidgetStore } from '@/core/storage/stores/widgetStore';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { Notice } from '@/shared/components/Notice';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { spacing } from '@/shared/theme/tokens';

import { WidgetSpotRow } from './WidgetSpotRow';
import { WidgetStylePreviews } from './WidgetStylePreviews';

type Props = { spot: Spot };

/** Live previews of every kind and style for `spot`. */
export function WidgetGallery({ spot }: Props) {
  const { t } = useLocalizer();
  const { widgetHost } = useAdapters();
  const isPinned = useWidgetStore((state) => state.pinnedSpotId === spot.id);
  const [selectedKind, setSelectedKind] = useState<WidgetKind>('status');
  const pinRequest = useMutation({
    mutationFn: async (style: WidgetStyle) => {
      // Android skips the configuration screen for a widget that is added by request.
      await useWidgetStore.setState({ pinnedSpotId: spot.id });
      return widgetHost.requestPin({ kind: selectedKind, style });
    },
  });

  return (
    <Section title={t('widgets.add')}>
      <RowGroup>
        <WidgetSpotRow
          title={spot.name}
          description={t(isPinned ? 'widgets.nextSpot' : 'widgets.labels.chooseSpot')}
          onChange={(pinnedSpotId) => useWidgetStore.setState({ pinnedSpotId })}
        />
      </RowGroup>
      <View role="radiogroup" aria-label={t('widgets.title')} style={styles.kinds}>
        {WIDGET_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`widgets.kinds.${kind}`)}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </View>
      <AppText variant="label" color="secondaryText">
        {t(`widgets.descriptions.${selectedKind}`)}
      </AppText>
      <WidgetStylePreviews
        kind={selectedKind}
        spotId={spot.id}
        onAdd={widgetHost.platform === 'android' ? pinRequest.mutate : undefined}
      />
      {(pinRequest.isError || pinRequest.data === false) && (
        <Notice icon={Info} message={t('widgets.addUnavailable')} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
