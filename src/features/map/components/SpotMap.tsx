import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { MapViewProps } from '@/core/adapters/map/MapAdapter';
import { useAdapters } from '@/core/adapters/useAdapters';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useLocationStore } from '@/core/storage/stores/locationStore';
import { SpotCard } from '@/features/spots/components/SpotCard';
import type { SpotWithCondition } from '@/features/spots/hooks/useSpots';
import { BottomSheet } from '@/shared/components/BottomSheet';
import type { Coordinate } from '@/shared/geography';
import { openSpot } from '@/shared/navigation';
import { joinDetails } from '@/shared/text';
import { spacing } from '@/shared/theme/tokens';

import { REGION_CAMERA } from '../camera';
import { createPins, findOverlappingSpots } from '../pins';

type Props = Pick<
  MapViewProps,
  'ref' | 'padding' | 'overlay' | 'onLongPress' | 'onCameraChange'
> & {
  spots: SpotWithCondition[];
  hourOffset: number;
  zoom: number;
  selectedSpotId: string | undefined;
};

/** The map with one pin per spot. A tap opens the spot, or lists the spots whose pins overlap. */
export function SpotMap({ spots, hourOffset, zoom, selectedSpotId, ...mapProps }: Props) {
  const { MapView } = useAdapters().map;
  const { t } = useLocalizer();
  const position = useLocationStore((state) => state.lastPosition);
  const [overlapCenter, setOverlapCenter] = useState<Coordinate | null>(null);

  // Independent of `hourOffset`, so a slider step renders only the pins that changed.
  const handlePinPress = useCallback(
    (spotId: string) => {
      const spot = spots.find(({ id }) => id === spotId);
      if (spot && findOverlappingSpots(spots, spot, zoom).length > 1) {
        setOverlapCenter(spot);
      } else {
        openSpot(spotId);
      }
    },
    [spots, zoom],
  );

  // The sheet is a Modal, which would stay above the spot page that it opens.
  useFocusEffect(useCallback(() => () => setOverlapCenter(null), []));

  return (
    <>
      <MapView
        label={t('tabs.map')}
        initialCamera={REGION_CAMERA}
        pins={createPins(spots, { hourOffset, zoom, selectedSpotId }, t)}
        onPinPress={handlePinPress}
        style={StyleSheet.absoluteFill}
        {...mapProps}
      />
      {overlapCenter && (
        <BottomSheet
          // The cards show the present, also while the pins show a forecast.
          title={joinDetails([t('map.overlappingSpots'), hourOffset > 0 && t('time.now')])}
          onClose={() => setOverlapCenter(null)}
        >
          <FlatList
            data={findOverlappingSpots(spots, overlapCenter, zoom)}
            renderItem={({ item }) => <SpotCard spot={item} origin={position} />}
            contentContainerStyle={styles.list}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
