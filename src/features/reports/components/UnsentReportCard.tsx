import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useIsOnline } from '@/core/network/connectivity';
import type { QueuedReport, SendFailure } from '@/core/storage/stores/reportQueueStore';
import { PhotoGallery } from '@/features/photos/components/PhotoGallery';
import { usePhotoUris } from '@/features/photos/hooks/usePhotoUris';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import type { TranslationKey } from '@/shared/locales/types';

import { ReportHeader } from './ReportHeader';
import { ReportTags } from './ReportTags';
import { UnsentReportActions } from './UnsentReportActions';
import { REPORT_INTERVAL_MINUTES } from '../reportInterval';

const FAILURE_MESSAGE_KEYS: Record<SendFailure, TranslationKey> = {
  unreachable: 'reports.failures.unreachable',
  photoRejected: 'reports.failures.photoRejected',
  tooSoon: 'reports.wait',
  rateLimited: 'reports.wait',
  tooOld: 'reports.failures.tooOld',
  spotRemoved: 'spots.removedMessage',
  refused: 'reports.failures.refused',
};

type Props = { report: QueuedReport; isSpotNameShown: boolean };

export function UnsentReportCard({ report, isSpotNameShown }: Props) {
  const { t } = useLocalizer();
  const isOnline = useIsOnline();
  const photoUris = usePhotoUris(report.photoPaths);
  const isSending = isOnline && report.failure === null;

  return (
    <Card role="article">
      {isSpotNameShown && <AppText variant="labelStrong">{report.spotName}</AppText>}
      <ReportHeader state={report.state} observedAt={report.observedAt} />
      {report.failure === null ? (
        <Notice
          icon={isSending ? CloudUpload : WifiOff}
          message={t(isSending ? 'reports.sending' : 'reports.queued')}
        />
      ) : (
        <Notice
          tone="error"
          icon={CircleAlert}
          message={t(FAILURE_MESSAGE_KEYS[report.failure], { count: REPORT_INTERVAL_MINUTES })}
        />
      )}
      {report.note !== '' && <AppText>{report.note}</AppText>}
      <ReportTags tags={report.tags} />
      <PhotoGallery uris={photoUris} />
      {!isSending && <UnsentReportActions report={report} />}
    </Card>
  );
}
