import { useMutation } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Navigation from 'lucide-react-native/icons/navigation';

import type { Spot } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';

import { getDirectionsUrl } from '../directionsUrl';

type Props = { spot: Spot };

export function DirectionsCard({ spot }: Props) {
  const { t } = useLocalizer();
  const { mutate: openDirections, isError } = useMutation({
    mutationFn: () => Linking.openURL(getDirectionsUrl(spot)),
  });
  return (
    <Card>
      {spot.access !== '' && <AppText>{spot.access}</AppText>}
      <Button
        variant="secondary"
        icon={Navigation}
        label={t('spots.openDirections')}
        onPress={() => openDirections()}
      />
      {isError && <Notice tone="error" icon={CircleAlert} message={t('spots.directionsError')} />}
    </Card>
  );
}
