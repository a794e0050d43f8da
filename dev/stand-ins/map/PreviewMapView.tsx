import {
  type CSSProperties,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Image, View } from 'react-native';

import type { Camera, MapViewProps } from '@/core/adapters/map/MapAdapter';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  projectCoordinate,
  unprojectPoint,
} from '@/core/adapters/map/projection';
import type { Coordinate } from '@/shared/geography';
import type { Point } from '@/shared/geometry';
import { colors } from '@/shared/theme/tokens';

import { Basemap } from './Basemap';
import { PreviewPin } from './PreviewPin';
import { usePointerGestures } from './usePointerGestures';

const CAMERA_IDLE_MS = 50;

function translateCoordinate(coordinate: Coordinate, x: number, y: number, zoom: number) {
  const point = projectCoordinate(coordinate, zoom);
  return unprojectPoint({ x: point.x + x, y: point.y + y }, zoom);
}

/** Keeps the coordinate that lies `x` and `y` points from the centre at the same screen position. */
function zoomCamera(camera: Camera, zoomDelta: number, x: number, y: number): Camera {
  const zoom = Math.min(Math.max(camera.zoom + zoomDelta, MIN_ZOOM), MAX_ZOOM);
  const focus = translateCoordinate(camera.center, x, y, camera.zoom);
  return { center: translateCoordinate(focus, -x, -y, zoom), zoom };
}

export function PreviewMapView({
  ref,
  label,
  initialCamera,
  padding = { top: 0, bottom: 0 },
  pins = [],
  locationPin,
  overlay,
  onPinPress,
  onLongPress,
  onCameraChange,
  style,
}: MapViewProps) {
  const [camera, setCamera] = useState(initialCamera);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const centerX = size.width / 2;
  const centerY = (size.height + padding.top - padding.bottom) / 2;

  useImperativeHandle(ref, () => ({ moveCamera: (nextCamera) => setCamera(nextCamera) }));

  const reportCamera = useEffectEvent(() => onCameraChange?.(camera));
  useEffect(() => {
    const timeout = setTimeout(() => reportCamera(), CAMERA_IDLE_MS);
    return () => clearTimeout(timeout);
  }, [camera]);

  function getScreenPoint(coordinate: Coordinate): Point {
    const point = projectCoordinate(coordinate, camera.zoom);
    const center = projectCoordinate(camera.center, camera.zoom);
    return { x: centerX + point.x - center.x, y: centerY + point.y - center.y };
  }

  function getCoordinate({ x, y }: Point): Coordinate {
    return translateCoordinate(camera.center, x - centerX, y - centerY, camera.zoom);
  }

  function getPositionStyle(coordinate: Coordinate) {
    const { x, y } = getScreenPoint(coordinate);
    return { position: 'absolute', left: x, top: y } as const;
  }

  const gestureHandlers = usePointerGestures({
    onDrag({ x, y }, target) {
      if (locationPin?.onMove && target.closest('[data-testid="pin-location"]')) {
        locationPin.onMove(translateCoordinate(locationPin.coordinate, x, y, camera.zoom));
      } else {
        setCamera(({ center, zoom }) => ({
          center: translateCoordinate(center, -x, -y, zoom),
          zoom,
        }));
      }
    },
    onZoom: (zoomDelta, { x, y }) =>
      setCamera((current) => zoomCamera(current, zoomDelta, x - centerX, y - centerY)),
    onTap: (point) => locationPin?.onMove?.(getCoordinate(point)),
    onLongPress: (point) => onLongPress?.(getCoordinate(point)),
  });

  function renderOverlay() {
    if (!overlay) {
      return null;
    }
    const { north, west, south, east } = overlay.bounds;
    const position = getPositionStyle({ lat: north, lon: west });
    const { x, y } = getScreenPoint({ lat: south, lon: east });
    return (
      <img
        data-testid="map-overlay"
        alt=""
        src={overlay.uri}
        draggable={false}
        style={{ ...position, width: x - position.left, height: y - position.top }}
      />
    );
  }

  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={style}>
      <div data-testid="map" role="group" aria-label={label} {...gestureHandlers} style={mapStyle}>
        <Basemap zoom={camera.zoom} getScreenPoint={getScreenPoint} />
        {renderOverlay()}
        {pins.map((pin) => (
          <PreviewPin key={pin.id} {...pin} {...getScreenPoint(pin)} onPress={onPinPress} />
        ))}
        {locationPin && (
          <div
            data-testid="pin-location"
            role="img"
            aria-label={locationPin.label}
            style={{ ...getPositionStyle(locationPin.coordinate), translate: '-50% -100%' }}
          >
            <Image source={require('@assets/pins/location.png')} />
          </div>
        )}
      </div>
    </View>
  );
}

const mapStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  direction: 'ltr',
  overflow: 'clip',
  borderRadius: 'inherit',
  background: colors.mapWater,
  cursor: 'grab',
  pointerEvents: 'auto',
  touchAction: 'none',
  userSelect: 'none',
};
