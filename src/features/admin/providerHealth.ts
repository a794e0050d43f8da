import { millisecondsInHour } from 'date-fns/constants';

import type { ProviderStatus } from '@/core/api/types';

/** `overdue` reveals a stopped worker, which records neither a success nor an error. */
export type ProviderHealth = 'working' | 'failing' | 'overdue' | 'unused';

// Each limit exceeds the worker's polling interval: 1 h, 5 min and 3 h. Translation is not polled.
const MAX_SUCCESS_AGE_MS = {
  stations: 2 * millisecondsInHour,
  radar: 0.5 * millisecondsInHour,
  ensemble: 4 * millisecondsInHour,
};

export function getProviderHealth(status: ProviderStatus, now: number): ProviderHealth {
  const successTime = status.lastSuccessAt === null ? -Infinity : Date.parse(status.lastSuccessAt);
  if (status.lastErrorAt !== null && Date.parse(status.lastErrorAt) > successTime) {
    return 'failing';
  }
  if (status.provider === 'translation') {
    return status.lastSuccessAt === null ? 'unused' : 'working';
  }
  return now - successTime > MAX_SUCCESS_AGE_MS[status.provider] ? 'overdue' : 'working';
}

export function isOutage(health: ProviderHealth): boolean {
  return health === 'failing' || health === 'overdue';
}
