import type { Localizer } from '@/core/i18n/localizer';
import type { DryAlert } from '@/core/storage/stores/alertsStore';

export function describeAlert({ notifyAt }: DryAlert, now: number, localizer: Localizer): string {
  return notifyAt === null
    ? localizer.t('alerts.waiting')
    : localizer.t('alerts.scheduled', { time: localizer.formatDayTime(notifyAt, now) });
}
