import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type Camera as GoogleCamera, Overlay, PROVIDER_GOOGLE } from 'react-native-maps';

import { colors } from '@/shared/theme/tokens';

import { googleMapStyle } from './googleMapStyle';
import { GoogleMarker } from './GoogleMarker';
import { convertFromLatLng, convertToLatLng } from './latLng';
import type { Camera, MapOverlay, MapViewProps } from './MapAdapter';
import { MAX_ZOOM, MIN_ZOOM } from './projection';

const BOTTOM_ANCHOR = { x: 0.5, y: 1 };

const TRANSPARENT_IMAGE = {
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=',
};

// The map's children are only ever appended. iOS can crash on an insertion in the middle, and
// Android loses track of a child that is inserted there or removed under another screen. An unused
// child therefore stays mounted, with a transparent image because Android ignores overlay opacity.
const HIDDEN_OVERLAY: MapOverlay = {
  ...TRANSPARENT_IMAGE,
  bounds: { south: 0, west: 0, north: 1, east: 1 },
};
const HIDDEN_PIN = { id: 'hidden', lat: 0, lon: 0, image: TRANSPARENT_IMAGE, label: '' };

function convertToGoogleCamera({ center, zoom }: Camera): GoogleCamera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

export function GoogleMapView({
  ref,
  label,
  initialCamera,
  padding,
  pins = [],
  locationPin,
  overlay,
  onPinPress,
  onLongPress,
  onCameraChange,
  style,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [cameraMove, setCameraMove] = useState<{ camera: Camera; isAnimated: boolean }>();
  const { uri, bounds } = overlay ?? HIDDEN_OVERLAY;

  const [markerCount, setMarkerCount] = useState(pins.length);
  if (pins.length > markerCount) {
    setMarkerCount(pins.length);
  }

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, { isAnimated }) => setCameraMove({ camera, isAnimated }),
  }));

  // The native map drops a camera command that arrives before it is ready.
  useEffect(() => {
    if (!isReady || !cameraMove) {
      return;
    }
    const camera = convertToGoogleCamera(cameraMove.camera);
    if (cameraMove.isAnimated) {
      mapRef.current?.animateCamera(camera);
    } else {
      mapRef.current?.setCamera(camera);
    }
  }, [isReady, cameraMove]);

  async function reportCamera() {
    // getCamera rejects when the native view has been detached, such as under another screen.
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (camera?.zoom !== undefined) {
      onCameraChange?.({ center: convertFromLatLng(camera.center), zoom: camera.zoom });
    }
  }

  return (
    <View style={[styles.container, style]}>
      <MapView
        ref={mapRef}
        testID="map"
        accessibilityLabel={label}
        provider={PROVIDER_GOOGLE}
        customMapStyle={googleMapStyle}
        initialCamera={convertToGoogleCamera(initialCamera)}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        // Android throws when the padding changes between layout and onMapReady.
        mapPadding={isReady && padding ? { ...padding, left: 0, right: 0 } : undefined}
        // The loading view would cover the pins until tiles load. Without it, failed tiles leave
        // the pins on Google's blank grid.
        loadingEnabled={false}
        loadingBackgroundColor={colors.mapLand}
        showsUserLocation={false}
        showsMyLocationButton={false}
        showsIndoors={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={reportCamera}
        onPress={(event) => locationPin?.onMove?.(convertFromLatLng(event.nativeEvent.coordinate))}
        onLongPress={(event) => onLongPress?.(convertFromLatLng(event.nativeEvent.coordinate))}
        style={styles.map}
      >
        <Overlay
          image={{ uri }}
          bounds={[
            [bounds.north, bounds.east],
            [bounds.south, bounds.west],
          ]}
        />
        {locationPin && (
          <GoogleMarker
            id="location"
            lat={locationPin.coordinate.lat}
            lon={locationPin.coordinate.lon}
            image={require('@assets/pins/location.png')}
            label={locationPin.label}
            anchor={BOTTOM_ANCHOR}
            onDragEnd={locationPin.onMove}
          />
        )}
        {Array.from({ length: markerCount }, (_, index) => (
          <GoogleMarker key={index} {...(pins[index] ?? HIDDEN_PIN)} onPress={onPinPress} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { direction: 'ltr', overflow: 'hidden' },
  map: { flex: 1, backgroundColor: colors.mapLand },
});
