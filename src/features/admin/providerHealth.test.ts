import { createProviderStatus } from '@test/admin';
import { MINUTE_MS, NOW } from '@test/factories';

import { getProviderHealth } from './providerHealth';

function createIsoTime(ageMinutes) {
  return ageMinutes === null ? null : new Date(NOW - ageMinutes * MINUTE_MS).toISOString();
}

test.each([
  ['radar', 5, null, 'working'],
  ['radar', 5, 10, 'working'],
  ['radar', 10, 5, 'failing'],
  ['radar', null, 5, 'failing'],
  ['radar', 31, null, 'overdue'],
  ['radar', null, null, 'overdue'],
  ['stations', 120, null, 'working'],
  ['stations', 121, null, 'overdue'],
  ['ensemble', 240, null, 'working'],
  ['ensemble', 241, null, 'overdue'],
  ['translation', 10_000, null, 'working'],
  ['translation', 10, 5, 'failing'],
  ['translation', null, null, 'unused'],
])(
  '%s with a success %s minutes ago and an error %s minutes ago is %s',
  (provider, successAgeMinutes, errorAgeMinutes, expectedHealth) => {
    const status = createProviderStatus({
      provider,
      lastSuccessAt: createIsoTime(successAgeMinutes),
      lastErrorAt: createIsoTime(errorAgeMinutes),
    });

    expect(getProviderHealth(status, NOW)).toBe(expectedHealth);
  },
);
