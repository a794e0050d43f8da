import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Button } from '@/shared/components/Button';
import { LoadError } from '@/shared/components/LoadError';
import { Skeleton, SkeletonBlock } from '@/shared/components/Skeleton';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { radii, spacing } from '@/shared/theme/tokens';

import type { SpotsStatus } from '../hooks/useSpots';

type Props = { status: SpotsStatus; onRetry: () => unknown };

/** The content of a spot's screen while the spot is loading, failed to load or does not exist. */
export function SpotFallback({ status, onRetry }: Props) {
  const { t } = useLocalizer();
  if (status === 'loading') {
    return <SpotSkeleton />;
  }
  if (status === 'error') {
    return <LoadError onRetry={onRetry} />;
  }
  return (
    <StatusMessage
      icon={MapPinOff}
      title={t('spots.removedTitle')}
      message={t('spots.removedMessage')}
    >
      <Button label={t('spots.showAll')} onPress={() => router.dismissTo('/spots')} />
    </StatusMessage>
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
