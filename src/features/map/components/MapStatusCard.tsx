import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { ScrollView, StyleSheet } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import type { SpotsStatus } from '@/features/spots/hooks/useSpots';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { LoadError } from '@/shared/components/LoadError';
import { Skeleton, SkeletonBlock } from '@/shared/components/Skeleton';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { spacing } from '@/shared/theme/tokens';

type Props = {
  status: SpotsStatus;
  onRetry: () => unknown;
  onSuggest: () => void;
};

/** Replaces the time slider while there are no spots to show. */
export function MapStatusCard({ status, onRetry, onSuggest }: Props) {
  const { t } = useLocalizer();
  if (status === 'loading') {
    return (
      <Card>
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width="40%" height={20} />
          <SkeletonBlock height={40} />
          <SkeletonBlock height={16} />
        </Skeleton>
      </Card>
    );
  }
  return (
    <Card style={styles.messageCard}>
      <ScrollView alwaysBounceVertical={false}>
        {status === 'error' ? (
          <LoadError onRetry={onRetry} />
        ) : (
          <StatusMessage
            icon={MapPinOff}
            title={t('spots.emptyTitle')}
            message={t('spots.emptyMessage')}
          >
            <Button icon={MapPinPlus} label={t('map.suggestSpot')} onPress={onSuggest} />
          </StatusMessage>
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  messageCard: { flexShrink: 1, padding: 0 },
});
