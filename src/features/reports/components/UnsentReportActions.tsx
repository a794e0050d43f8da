import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/core/adapters/useAdapters';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import type { QueuedReport } from '@/core/storage/stores/reportQueueStore';
import { Button } from '@/shared/components/Button';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { spacing } from '@/shared/theme/tokens';

import { useQueueFlush } from '../hooks/useQueueFlush';
import { discardReport, requeueReport, requeueWithoutPhotos } from '../reportQueue';

type Props = { report: QueuedReport };

export function UnsentReportActions({ report }: Props) {
  const { t } = useLocalizer();
  const { photoStorage } = useAdapters();
  const flushQueue = useQueueFlush();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { failure } = report;
  const canRetry = failure !== null && failure !== 'tooOld' && failure !== 'spotRemoved';
  // On a weak connection, a report without its photos can succeed where the upload timed out.
  const canOmitPhotos =
    report.photoPaths.length > 0 && (failure === 'photoRejected' || failure === 'unreachable');

  return (
    <View style={styles.actions}>
      {canRetry && (
        <Button
          icon={RefreshCw}
          label={t('reports.retry')}
          onPress={() => void requeueReport(report).finally(flushQueue)}
          style={styles.action}
        />
      )}
      {canOmitPhotos && (
        <Button
          variant="secondary"
          label={t('reports.sendWithoutPhotos')}
          onPress={() => void requeueWithoutPhotos(report, photoStorage).finally(flushQueue)}
          style={styles.action}
        />
      )}
      <Button
        variant="danger"
        label={t('common.discard')}
        onPress={() => setIsConfirmingDiscard(true)}
        style={styles.action}
      />
      {isConfirmingDiscard && (
        <ConfirmationSheet
          isDestructive
          title={t('reports.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={() => void discardReport(report, photoStorage)}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
