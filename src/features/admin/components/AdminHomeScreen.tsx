import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';

import { useAdapters } from '@/core/adapters/useAdapters';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Notice } from '@/shared/components/Notice';
import { ButtonRow } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { Section } from '@/shared/components/Section';

import { Badge } from './Badge';
import { ProviderSummaryCard } from './ProviderSummaryCard';
import { useFlaggedReports } from '../queries/reports';
import { useAdminSpots } from '../queries/spots';
import { usePendingSuggestions } from '../queries/suggestions';
import { ADMIN_QUERY_SCOPE, lockAdmin } from '../session';

export function AdminHomeScreen() {
  const { t } = useLocalizer();
  const { secretStorage } = useAdapters();
  const queryClient = useQueryClient();
  const suggestionCount = usePendingSuggestions().data?.length;
  const reportCount = useFlaggedReports().data?.length;
  const spotCount = useAdminSpots().data?.length;
  const lockMutation = useMutation({ mutationFn: () => lockAdmin(secretStorage) });

  return (
    <Screen>
      <ScreenHeader title={t('admin.title')} navigation="back" />
      <ScreenContent
        onRefresh={() => queryClient.refetchQueries({ queryKey: [ADMIN_QUERY_SCOPE] })}
      >
        <Section title={t('admin.providers.title')}>
          <ProviderSummaryCard />
        </Section>
        <Section title={t('admin.review')}>
          <RowGroup>
            <ButtonRow
              icon={Inbox}
              title={t('admin.suggestions.title')}
              onPress={() => router.navigate('/admin/suggestions')}
              badge={<PendingCountBadge count={suggestionCount} />}
            />
            <ButtonRow
              icon={Flag}
              title={t('admin.reports.title')}
              onPress={() => router.navigate('/admin/reports')}
              badge={<PendingCountBadge count={reportCount} />}
            />
          </RowGroup>
        </Section>
        <Section title={t('tabs.spots')}>
          <RowGroup>
            <ButtonRow
              icon={MapPinPen}
              title={t('admin.spots.all')}
              onPress={() => router.navigate('/admin/spots')}
              badge={spotCount !== undefined && <Badge label={String(spotCount)} />}
            />
            <ButtonRow
              icon={MapPinPlus}
              title={t('admin.spots.add')}
              onPress={() => router.navigate('/admin/spots/new')}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <ButtonRow
            isDestructive
            icon={Lock}
            title={t('admin.lock')}
            description={t('admin.lockDetail')}
            onPress={() => lockMutation.mutate()}
          />
        </RowGroup>
        {lockMutation.isError && (
          <Notice tone="error" icon={CircleAlert} message={t('admin.storageError')} />
        )}
      </ScreenContent>
    </Screen>
  );
}

function PendingCountBadge({ count }: { count: number | undefined }) {
  if (count === undefined) {
    return null;
  }
  return <Badge label={String(count)} color={count > 0 ? 'accent' : 'secondaryText'} />;
}
