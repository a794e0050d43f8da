import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useReportQueueStore } from '@/core/storage/stores/reportQueueStore';
import { Section } from '@/shared/components/Section';

import { UnsentReportCard } from './UnsentReportCard';

type Props = {
  /** Omit it to list the reports of all spots. */
  spotId?: string;
};

export function UnsentReports({ spotId }: Props) {
  const { t } = useLocalizer();
  const queuedReports = useReportQueueStore((state) => state.queuedReports);
  const isAllSpots = spotId === undefined;
  const reports = queuedReports
    .filter((report) => isAllSpots || report.spotId === spotId)
    .reverse();

  if (reports.length === 0) {
    return null;
  }
  return (
    <Section title={t('reports.unsent')}>
      {reports.map((report) => (
        <UnsentReportCard key={report.id} report={report} isSpotNameShown={isAllSpots} />
      ))}
    </Section>
  );
}
