import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useReportQueueStore } from '@/core/storage/stores/reportQueueStore';
import { Notice } from '@/shared/components/Notice';

/** Says how many reports "Clear local data" would delete. */
export function UnsentReportsWarning() {
  const { t } = useLocalizer();
  const count = useReportQueueStore((state) => state.queuedReports.length);
  if (count === 0) {
    return null;
  }
  return (
    <Notice tone="error" icon={CircleAlert} message={t('reports.clearDataWarning', { count })} />
  );
}
