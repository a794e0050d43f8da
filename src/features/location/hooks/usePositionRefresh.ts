import { useEffect } from 'react';

import { subscribeToForeground } from '@/core/network/connectivity';

import { refreshPosition } from '../position';

/** Refreshes the stored position at launch and each time the app enters the foreground. */
export function usePositionRefresh(): void {
  useEffect(() => {
    void refreshPosition();
    return subscribeToForeground(() => void refreshPosition());
  }, []);
}
