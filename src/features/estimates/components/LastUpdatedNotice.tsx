import { useQuery } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { StyleProp, ViewStyle } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useIsOnline } from '@/core/network/connectivity';
import { useNow } from '@/core/time/useNow';
import { Notice } from '@/shared/components/Notice';
import { joinDetails } from '@/shared/text';

import { useOutdatedEstimateTime } from '../hooks/useOutdatedEstimateTime';
import { estimatesQuery } from '../queries';

type Props = { style?: StyleProp<ViewStyle> };

/** Renders nothing while the estimates are up to date. */
export function LastUpdatedNotice({ style }: Props) {
  const { t, formatDayTime } = useLocalizer();
  const { isLoadingError } = useQuery(estimatesQuery);
  const computedAt = useOutdatedEstimateTime();
  const isOnline = useIsOnline();
  const now = useNow();

  if (isLoadingError) {
    return (
      <Notice tone="error" icon={CloudAlert} message={t('estimates.loadError')} style={style} />
    );
  }
  if (computedAt === null) {
    return null;
  }
  return (
    <Notice
      icon={isOnline ? Clock : WifiOff}
      message={joinDetails([
        !isOnline && t('common.offline'),
        t('estimates.lastUpdated', { time: formatDayTime(computedAt, now) }),
      ])}
      style={style}
    />
  );
}
