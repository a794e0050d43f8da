import { useInfiniteQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useHiddenReportsStore } from '@/core/storage/stores/hiddenReportsStore';
import { useReportQueueStore } from '@/core/storage/stores/reportQueueStore';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconText } from '@/shared/components/IconText';
import { LoadError } from '@/shared/components/LoadError';
import { Notice } from '@/shared/components/Notice';
import { Section } from '@/shared/components/Section';
import { Skeleton, SkeletonBlock } from '@/shared/components/Skeleton';
import { radii } from '@/shared/theme/tokens';

import { FlagButton } from './FlagButton';
import { ReportCard } from './ReportCard';
import { createSpotReportsQuery } from '../queries';

/** Keeps the sections below the reports within reach until the user asks for more. */
const COLLAPSED_REPORT_COUNT = 3;

type Props = { spotId: string };

export function RecentReports({ spotId }: Props) {
  const { t, language } = useLocalizer();
  const query = useInfiniteQuery(createSpotReportsQuery(spotId, language));
  const hiddenIds = useHiddenReportsStore((state) => state.reportIds);
  const queuedReports = useReportQueueStore((state) => state.queuedReports);
  const [isExpanded, setIsExpanded] = useState(false);

  // After a lost response, the server lists a report that is still in the queue.
  const excludedIds = new Set([...hiddenIds, ...queuedReports.map(({ id }) => id)]);
  const loadedReports = query.data?.pages.flatMap((page) => page.items) ?? [];
  const reports = loadedReports.filter(({ id }) => !excludedIds.has(id));
  const visibleReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  const hasCollapsedReports = visibleReports.length < reports.length;

  function showMoreReports() {
    setIsExpanded(true);
    if (!hasCollapsedReports) {
      void query.fetchNextPage();
    }
  }

  return (
    <Section title={t('reports.recent')}>
      {query.isPending && (
        <Skeleton>
          <SkeletonBlock height={96} borderRadius={radii.card} />
        </Skeleton>
      )}
      {query.isLoadingError && <LoadError onRetry={query.refetch} />}
      {query.data && reports.length === 0 && !query.hasNextPage && (
        <Card>
          <IconText icon={Megaphone} text={t('reports.empty')} />
        </Card>
      )}
      {visibleReports.map((report) => (
        <ReportCard
          key={report.id}
          report={report}
          headerAction={<FlagButton reportId={report.id} />}
        />
      ))}
      {query.isFetchNextPageError && (
        <Notice tone="error" icon={CircleAlert} message={t('common.loadErrorMessage')} />
      )}
      {(hasCollapsedReports || query.hasNextPage) && (
        <Button
          variant="secondary"
          label={t('reports.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={showMoreReports}
        />
      )}
    </Section>
  );
}
