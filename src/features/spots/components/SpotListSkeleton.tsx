import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Skeleton, SkeletonBlock } from '@/shared/components/Skeleton';
import { radii, spacing } from '@/shared/theme/tokens';

type Props = { rowCount: number };

export function SpotListSkeleton({ rowCount }: Props) {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width={36} height={36} borderRadius={radii.pill} />
          <View style={styles.content}>
            <SkeletonBlock width="75%" height={18} />
            <SkeletonBlock width="50%" height={14} />
            <SkeletonBlock height={5} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: spacing.sm },
});
