import { memo, useRef } from 'react';
import { Platform } from 'react-native';
import { type MapMarker, type MapMarkerProps, Marker } from 'react-native-maps';

import type { Coordinate } from '@/shared/geography';
import type { Point } from '@/shared/geometry';

import { convertFromLatLng, convertToLatLng } from './latLng';
import type { MapPin } from './MapAdapter';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type Props = Omit<MapPin, 'image'> & {
  image: MapMarkerProps['image'];
  anchor?: Point;
  onPress?: (pinId: string) => void;
  onDragEnd?: (coordinate: Coordinate) => void;
};

/** Has no child view, which Android clips or freezes, and no zIndex, which reorders the children. */
export const GoogleMarker = memo(function GoogleMarker({
  id,
  lat,
  lon,
  image,
  label,
  anchor = CENTER_ANCHOR,
  onPress,
  onDragEnd,
}: Props) {
  const markerRef = useRef<MapMarker>(null);
  // Android ignores `icon`, and iOS snapshots `image` as a view.
  const imageProps = Platform.OS === 'ios' ? { icon: image } : { image };
  return (
    <Marker
      ref={markerRef}
      {...imageProps}
      testID={`pin-${id}`}
      coordinate={convertToLatLng({ lat, lon })}
      anchor={anchor}
      tracksViewChanges={false}
      // Google gives screen readers only the title, and also shows it in a callout on a tap.
      title={label}
      onPress={() => {
        markerRef.current?.hideCallout();
        onPress?.(id);
      }}
      stopPropagation
      draggable={onDragEnd !== undefined}
      onDragEnd={(event) => onDragEnd?.(convertFromLatLng(event.nativeEvent.coordinate))}
    />
  );
});
