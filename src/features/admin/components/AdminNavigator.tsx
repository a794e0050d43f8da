import { Stack } from 'expo-router';

import { stackScreenOptions } from '@/shared/navigation';

import { UnlockScreen } from './UnlockScreen';
import { useAdminSessionStatus } from '../session';

/** Shows the UnlockScreen instead of any admin route while the admin screens are locked. */
export function AdminNavigator() {
  const status = useAdminSessionStatus();
  if (status === undefined) {
    return null;
  }
  if (status !== 'unlocked') {
    return <UnlockScreen isSecretRevoked={status === 'revoked'} />;
  }
  return <Stack screenOptions={stackScreenOptions} />;
}
