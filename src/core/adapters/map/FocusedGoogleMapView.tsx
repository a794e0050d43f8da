import { useIsFocused } from 'expo-router';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/shared/theme/tokens';

import { GoogleMapView } from './GoogleMapView';
import type { Camera, MapHandle, MapViewProps } from './MapAdapter';

/**
 * Mounts the native map only while its screen is focused, and keeps the camera in between.
 * Android detaches a covered screen. Each time that it is attached again, react-native-maps leaks
 * a renderer, resets the overlay's bounds and drops the markers that were added while paused.
 */
export function FocusedGoogleMapView({
  ref,
  initialCamera,
  onCameraChange,
  ...props
}: MapViewProps) {
  const isFocused = useIsFocused();
  const mapRef = useRef<MapHandle>(null);
  const [lastCamera, setLastCamera] = useState<Camera>();

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, options) => {
      setLastCamera(camera);
      mapRef.current?.moveCamera(camera, options);
    },
  }));

  if (!isFocused) {
    return <View style={[styles.placeholder, props.style]} />;
  }
  return (
    <GoogleMapView
      {...props}
      ref={mapRef}
      initialCamera={lastCamera ?? initialCamera}
      onCameraChange={(camera) => {
        setLastCamera(camera);
        onCameraChange?.(camera);
      }}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { backgroundColor: colors.mapLand },
});
