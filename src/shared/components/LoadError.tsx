import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useIsOnline } from '@/core/network/connectivity';

import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

type Props = { onRetry: () => unknown };

/** The state of a query that failed and has no cached data. */
export function LoadError({ onRetry }: Props) {
  const { t } = useLocalizer();
  const isOnline = useIsOnline();
  return (
    <StatusMessage
      icon={isOnline ? CloudAlert : WifiOff}
      title={t(isOnline ? 'common.loadErrorTitle' : 'common.offlineTitle')}
      message={t(isOnline ? 'common.loadErrorMessage' : 'common.offlineMessage')}
    >
      <Button icon={RefreshCw} label={t('common.retry')} onPress={() => onRetry()} />
    </StatusMessage>
  );
}
