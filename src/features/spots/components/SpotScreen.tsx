import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { FavouriteButton } from '@/features/favourites/components/FavouriteButton';
import { Button } from '@/shared/components/Button';
import { LoadError } from '@/shared/components/LoadError';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '@/shared/components/Skeleton';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { radii, spacing } from '@/shared/theme/tokens';

import { SpotDetails } from './SpotDetails';
import { useSpots } from '../hooks/useSpots';

export function SpotScreen() {
  const { t } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const { status, spots, refetch } = useSpots();
  const spot = spots.find((candidate) => candidate.id === id);

  return (
    <Screen>
      <ScreenHeader navigation="back">{spot && <FavouriteButton spotId={spot.id} />}</ScreenHeader>
      <ScreenContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        {status === 'loading' && <SpotSkeleton />}
        {status === 'error' && <LoadError onRetry={refetch} />}
        {status === 'ready' && !spot && (
          <StatusMessage
            icon={MapPinOff}
            title={t('spots.removedTitle')}
            message={t('spots.removedMessage')}
          >
            <Button label={t('spots.showAll')} onPress={() => router.dismissTo('/spots')} />
          </StatusMessage>
        )}
        {spot && <SpotDetails spot={spot} allSpots={spots} />}
      </ScreenContent>
    </Screen>
  );
}

function SpotSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="80%" height={28} />
      <SkeletonBlock width="55%" height={14} />
      <SkeletonBlock height={200} borderRadius={radii.card} />
      <SkeletonBlock width="45%" height={14} />
      <SkeletonBlock height={176} borderRadius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
