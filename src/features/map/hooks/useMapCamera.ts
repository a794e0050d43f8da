import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Camera, MapHandle } from '@/core/adapters/map/MapAdapter';
import type { Spot } from '@/core/api/types';
import type { Size } from '@/shared/geometry';
import { useIsMotionReduced } from '@/shared/hooks/useIsMotionReduced';

import { fitCamera, REGION_CAMERA, SPOT_ZOOM } from '../camera';

type MapCamera = {
  mapRef: RefObject<MapHandle | null>;
  /** Where the camera last stopped. */
  camera: Camera;
  setCamera: (camera: Camera) => void;
  /** Fits all spots into `viewport` on the first call. Later calls keep the user's view. */
  fitSpotsOnce: (viewport: Size) => void;
};

/**
 * Moves the camera to `selectedSpot` when it changes. The camera never moves to the user, whose
 * position the tile requests would reveal to the map provider.
 */
export function useMapCamera(spots: Spot[], selectedSpot: Spot | null): MapCamera {
  const mapRef = useRef<MapHandle>(null);
  const hasFitted = useRef(false);
  const [camera, setCamera] = useState(REGION_CAMERA);
  const isMotionReduced = useIsMotionReduced();

  const showSelectedSpot = useEffectEvent(() => {
    if (selectedSpot) {
      mapRef.current?.moveCamera(
        { center: { lat: selectedSpot.lat, lon: selectedSpot.lon }, zoom: SPOT_ZOOM },
        { isAnimated: !isMotionReduced },
      );
    }
  });
  useEffect(() => showSelectedSpot(), [selectedSpot?.id]);

  function fitSpotsOnce(viewport: Size) {
    // A screen that is covered by another one can have no size yet.
    if (!hasFitted.current && viewport.width > 0) {
      hasFitted.current = true;
      mapRef.current?.moveCamera(fitCamera(spots, viewport), { isAnimated: false });
    }
  }

  return { mapRef, camera, setCamera, fitSpotsOnce };
}
