import type { ComponentType, Ref } from 'react';
import type { ImageRequireSource, StyleProp, ViewStyle } from 'react-native';

import type { Coordinate } from '@/shared/geography';

/** At `zoom` 10 a phone shows the whole region, and at 16 a few streets. */
export type Camera = { center: Coordinate; zoom: number };

export type Bounds = { south: number; west: number; north: number; east: number };

/** An image centred on a coordinate. All fields are primitive, so an unchanged pin is not rendered. */
export type MapPin = Coordinate & { id: string; image: ImageRequireSource; label: string };

/** A pointer to one location. With `onMove`, dragging it or tapping the map moves it. */
export type LocationPin = {
  coordinate: Coordinate;
  label: string;
  onMove?: (coordinate: Coordinate) => void;
};

/** A Web Mercator image with its own alpha channel, drawn under the pins. */
export type MapOverlay = { uri: string; bounds: Bounds };

export type MapHandle = {
  moveCamera: (camera: Camera, options: { isAnimated: boolean }) => void;
};

export type MapViewProps = {
  ref?: Ref<MapHandle>;
  label: string;
  initialCamera: Camera;
  /** The heights that other views cover. The camera and the provider's logo avoid them. */
  padding?: { top: number; bottom: number };
  pins?: MapPin[];
  locationPin?: LocationPin;
  overlay?: MapOverlay | null;
  /** A new function renders every pin again. */
  onPinPress?: (pinId: string) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  /** Called when the camera stops moving. */
  onCameraChange?: (camera: Camera) => void;
  /** The map has no intrinsic size. */
  style?: StyleProp<ViewStyle>;
};

export type MapAdapter = { MapView: ComponentType<MapViewProps> };
