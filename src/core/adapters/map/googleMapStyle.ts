import type { MapStyleElement } from 'react-native-maps';

import { colors } from '@/shared/theme/tokens';

export const googleMapStyle: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.secondaryText }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
  { featureType: 'administrative', elementType: 'geometry', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.mapRoad }] },
  { featureType: 'transit.line', stylers: [{ visibility: 'off' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  { featureType: 'water', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];
