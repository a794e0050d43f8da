import { addSeconds } from 'date-fns/addSeconds';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Timer from 'lucide-react-native/icons/timer';

import { ApiError } from '@/core/api/ApiError';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useNow } from '@/core/time/useNow';
import { Notice } from '@/shared/components/Notice';

type Props = { mutation: { error: Error | null; submittedAt: number } };

/** Says why `mutation` failed and when to retry. Renders nothing unless it failed. */
export function RequestErrorNotice({ mutation: { error, submittedAt } }: Props) {
  const { t, formatDayTime } = useLocalizer();
  const now = useNow();
  if (error === null) {
    return null;
  }
  if (error instanceof ApiError && error.code === 'rate_limited') {
    const retryDate = roundToNearestMinutes(addSeconds(submittedAt, error.retryAfterSeconds ?? 0), {
      roundingMethod: 'ceil',
    });
    const time = formatDayTime(retryDate.getTime(), now);
    return <Notice tone="error" icon={Timer} message={t('forms.rateLimited', { time })} />;
  }
  return <Notice tone="error" icon={CircleAlert} message={t('forms.sendError')} />;
}
