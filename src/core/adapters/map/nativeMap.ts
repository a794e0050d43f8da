import { Platform } from 'react-native';

import { FocusedGoogleMapView } from './FocusedGoogleMapView';
import { GoogleMapView } from './GoogleMapView';
import type { MapAdapter } from './MapAdapter';

export const nativeMap: MapAdapter = {
  MapView: Platform.OS === 'android' ? FocusedGoogleMapView : GoogleMapView,
};
