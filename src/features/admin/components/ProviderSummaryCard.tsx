import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useNow } from '@/core/time/useNow';
import { AppText } from '@/shared/components/AppText';
import { Card, cardStyle } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { LoadError } from '@/shared/components/LoadError';
import { Skeleton, SkeletonBlock } from '@/shared/components/Skeleton';
import { Touchable } from '@/shared/components/Touchable';
import { useIsTextLarge } from '@/shared/hooks/useIsTextLarge';
import { applyOpacity, colors, radii, spacing } from '@/shared/theme/tokens';

import { ProviderHealthLine } from './ProviderHealthLine';
import { getProviderHealth, isOutage } from '../providerHealth';
import { useProviderStatuses } from '../queries/providers';

/** Says whether all providers work, and names those with an outage. */
export function ProviderSummaryCard() {
  const { t } = useLocalizer();
  const now = useNow();
  const isTextLarge = useIsTextLarge();
  const { data: statuses, isError, refetch } = useProviderStatuses();

  // After a failed refetch, the cached "All working" would hide an outage of the server itself.
  if (isError) {
    return (
      <Card>
        <LoadError onRetry={refetch} />
      </Card>
    );
  }
  if (statuses === undefined) {
    return (
      <Skeleton>
        <SkeletonBlock height={78} borderRadius={radii.card} />
      </Skeleton>
    );
  }

  const outages = statuses
    .map((status) => ({ provider: status.provider, health: getProviderHealth(status, now) }))
    .filter(({ health }) => isOutage(health));
  const hasOutage = outages.length > 0;
  const icon = hasOutage ? TriangleAlert : CircleCheck;
  const color = hasOutage ? colors.danger : colors.success;
  return (
    <Touchable
      onPress={() => router.navigate('/admin/providers')}
      style={[
        cardStyle,
        { borderColor: applyOpacity(color, 0.5), backgroundColor: applyOpacity(color, 0.08) },
      ]}
    >
      <View style={styles.headline}>
        {!isTextLarge && <Icon icon={icon} size={28} color={color} />}
        <AppText variant="heading" style={styles.title}>
          {hasOutage
            ? t('admin.providers.outageCount', { count: outages.length })
            : t('admin.providers.allWorking')}
        </AppText>
        <Icon icon={ChevronRight} size={18} color={colors.secondaryText} />
      </View>
      {outages.map((outage) => (
        <ProviderHealthLine key={outage.provider} {...outage} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
