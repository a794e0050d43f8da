import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Megaphone from 'lucide-react-native/icons/megaphone';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useReportQueueStore } from '@/core/storage/stores/reportQueueStore';
import { useNow } from '@/core/time/useNow';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { ScreenFooter } from '@/shared/components/ScreenFooter';

type Props = { spotId: string };

export function ReportFooter({ spotId }: Props) {
  const { t } = useLocalizer();
  const now = useNow();
  const isJustSent = useReportQueueStore(({ sentReports }) =>
    sentReports.some(
      (report) => report.spotId === spotId && now - report.observedAt < millisecondsInMinute,
    ),
  );
  // The unsent report's own card is out of view on a small screen.
  const hasUnsentReport = useReportQueueStore(({ queuedReports }) =>
    queuedReports.some((report) => report.spotId === spotId),
  );
  return (
    <ScreenFooter>
      {hasUnsentReport && <Notice icon={Clock} message={t('reports.unsent')} />}
      {isJustSent && <Notice icon={Check} message={t('reports.sent')} />}
      <Button
        icon={Megaphone}
        label={t('reports.reportConditions')}
        onPress={() => router.navigate({ pathname: '/spot/[id]/report', params: { id: spotId } })}
      />
    </ScreenFooter>
  );
}
