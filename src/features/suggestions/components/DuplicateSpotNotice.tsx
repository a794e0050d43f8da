import { useQuery } from '@tanstack/react-query';
import MapPinned from 'lucide-react-native/icons/map-pinned';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { spotsQuery } from '@/features/spots/queries';
import { Notice } from '@/shared/components/Notice';
import { computeDistanceMeters, type Coordinate } from '@/shared/geography';

import { findPossibleDuplicate } from '../position';

type Props = { position: Coordinate; excludedSpotId?: string };

/** Points out an existing spot close to `position`. Renders nothing when there is none. */
export function DuplicateSpotNotice({ position, excludedSpotId }: Props) {
  const { t, formatDistance } = useLocalizer();
  const { data: spots = [] } = useQuery(spotsQuery);
  const otherSpots = spots.filter(({ id }) => id !== excludedSpotId);
  const spot = findPossibleDuplicate(otherSpots, position);
  if (!spot) {
    return null;
  }
  const distance = formatDistance(computeDistanceMeters(position, spot));
  return (
    <Notice icon={MapPinned} message={t('suggestions.nearbySpot', { name: spot.name, distance })} />
  );
}
