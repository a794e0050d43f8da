import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { FlaggedReport } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { ReportCard } from '@/features/reports/components/ReportCard';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SplitLine } from '@/shared/components/SplitLine';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { RequestErrorNotice } from '@/shared/forms/RequestErrorNotice';

import { Badge } from './Badge';
import { CardActions } from './CardActions';
import { QueryList } from './QueryList';
import { useFlaggedReports, useModerateReport } from '../queries/reports';

export function FlaggedReportsScreen() {
  const { t } = useLocalizer();
  const query = useFlaggedReports();
  const [reportIdToDelete, setReportIdToDelete] = useState<string | null>(null);
  return (
    <Screen>
      <ScreenHeader title={t('admin.reports.title')} navigation="back" />
      <QueryList
        query={query}
        skeletonHeight={200}
        getItemKey={(report) => report.id}
        renderItem={(report) => (
          <FlaggedReportCard report={report} onDelete={() => setReportIdToDelete(report.id)} />
        )}
        emptyState={
          <StatusMessage
            icon={Flag}
            title={t('admin.reports.emptyTitle')}
            message={t('admin.reports.emptyMessage')}
          />
        }
      />
      {reportIdToDelete !== null && (
        <DeleteReportSheet reportId={reportIdToDelete} onClose={() => setReportIdToDelete(null)} />
      )}
    </Screen>
  );
}

function FlaggedReportCard({ report, onDelete }: { report: FlaggedReport; onDelete: () => void }) {
  const { t } = useLocalizer();
  const mutation = useModerateReport('dismissFlags');
  return (
    <ReportCard report={report}>
      <SplitLine>
        <AppText variant="labelStrong">{report.spotName}</AppText>
        <Badge
          icon={Flag}
          color="danger"
          label={t('admin.reports.flagCount', { count: report.flagCount })}
        />
      </SplitLine>
      <RequestErrorNotice mutation={mutation} />
      <CardActions>
        <Button
          variant="danger"
          icon={Trash}
          label={t('admin.reports.delete')}
          onPress={onDelete}
        />
        <Button
          variant="secondary"
          icon={FlagOff}
          label={t('admin.reports.dismiss')}
          isBusy={mutation.isPending}
          onPress={() => mutation.mutate(report.id)}
        />
      </CardActions>
    </ReportCard>
  );
}

function DeleteReportSheet({ reportId, onClose }: { reportId: string; onClose: () => void }) {
  const { t } = useLocalizer();
  const mutation = useModerateReport('deleteReport');
  return (
    <ConfirmationSheet
      isDestructive
      title={t('admin.reports.deleteTitle')}
      message={t('admin.reports.deleteMessage')}
      confirmLabel={t('admin.reports.delete')}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate(reportId, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <RequestErrorNotice mutation={mutation} />
    </ConfirmationSheet>
  );
}
