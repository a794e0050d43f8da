import { StyleSheet, View } from 'react-native';

import type { ProviderStatus } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useNow } from '@/core/time/useNow';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SplitLine } from '@/shared/components/SplitLine';
import { joinDetails } from '@/shared/text';
import { colors, radii, spacing } from '@/shared/theme/tokens';

import { ProviderHealthLine } from './ProviderHealthLine';
import { QueryList } from './QueryList';
import { getProviderHealth, isOutage } from '../providerHealth';
import { useProviderStatuses } from '../queries/providers';

export function ProviderStatusScreen() {
  const { t } = useLocalizer();
  const query = useProviderStatuses();
  return (
    <Screen>
      <ScreenHeader title={t('admin.providers.title')} navigation="back" />
      <QueryList
        query={query}
        skeletonHeight={120}
        getItemKey={(status) => status.provider}
        renderItem={(status) => <ProviderCard status={status} />}
      />
    </Screen>
  );
}

function ProviderCard({ status }: { status: ProviderStatus }) {
  const { t } = useLocalizer();
  const health = getProviderHealth(status, useNow());
  return (
    <Card style={isOutage(health) && styles.outage}>
      <ProviderHealthLine provider={status.provider} health={health} />
      {health === 'overdue' && (
        <AppText variant="label">{t('admin.providers.overdueDetail')}</AppText>
      )}
      <View style={styles.times}>
        <EventTime label={t('admin.providers.lastSuccess')} isoTime={status.lastSuccessAt} />
        <EventTime label={t('admin.providers.lastError')} isoTime={status.lastErrorAt} />
      </View>
      {status.lastErrorMessage !== null && (
        <View style={styles.errorMessage}>
          <AppText selectable variant="label" color="secondaryText">
            {status.lastErrorMessage}
          </AppText>
        </View>
      )}
    </Card>
  );
}

function EventTime({ label, isoTime }: { label: string; isoTime: string | null }) {
  const { t, formatAge, formatDayTime } = useLocalizer();
  const now = useNow();
  const timestamp = isoTime === null ? null : Date.parse(isoTime);
  return (
    <SplitLine>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="label">
        {timestamp === null
          ? t('admin.providers.never')
          : joinDetails([formatAge(timestamp, now), formatDayTime(timestamp, now)])}
      </AppText>
    </SplitLine>
  );
}

const styles = StyleSheet.create({
  outage: { borderColor: colors.danger },
  times: { gap: spacing.xs },
  errorMessage: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
});
