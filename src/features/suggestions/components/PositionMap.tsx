import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { MapHandle } from '@/core/adapters/map/MapAdapter';
import { useAdapters } from '@/core/adapters/useAdapters';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { createPins } from '@/features/map/pins';
import { useSpots } from '@/features/spots/hooks/useSpots';
import type { Coordinate } from '@/shared/geography';
import { useIsMotionReduced } from '@/shared/hooks/useIsMotionReduced';
import { colors, radii } from '@/shared/theme/tokens';

const STREET_ZOOM = 14;

// The map takes every touch that starts on it, so it must leave room to scroll the screen.
const WINDOW_HEIGHT_FRACTION = 0.28;

type Props = {
  position: Coordinate;
  /** The camera moves here whenever the latitude, longitude or `zoom` changes. */
  center: Coordinate;
  zoom?: number;
  pinLabel: string;
  onMove?: (position: Coordinate) => void;
};

/** A framed street map that marks `position` among the existing spots. */
export function PositionMap({
  position,
  center: { lat, lon },
  zoom = STREET_ZOOM,
  pinLabel,
  onMove,
}: Props) {
  const { t } = useLocalizer();
  const { MapView } = useAdapters().map;
  const { spots } = useSpots();
  const { height } = useWindowDimensions();
  const isAnimated = !useIsMotionReduced();
  const mapRef = useRef<MapHandle>(null);

  useEffect(() => {
    mapRef.current?.moveCamera({ center: { lat, lon }, zoom }, { isAnimated });
  }, [lat, lon, zoom, isAnimated]);

  return (
    <MapView
      ref={mapRef}
      label={t('tabs.map')}
      initialCamera={{ center: { lat, lon }, zoom }}
      pins={createPins(spots, { hourOffset: 0, zoom, selectedSpotId: undefined }, t)}
      locationPin={{ coordinate: position, label: pinLabel, onMove }}
      style={[styles.map, { height: Math.round(height * WINDOW_HEIGHT_FRACTION) }]}
    />
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
});
