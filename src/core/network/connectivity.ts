import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { resolveApiUrl } from '@/core/config/apiUrl';

// Without reachabilityUrl, NetInfo polls a Google server on iOS. Configuring it again, for the
// widget configuration activity, would drop the listener of the main activity.
NetInfo.configure({
  reachabilityUrl: resolveApiUrl('/health'),
  reachabilityTest: async (response) => response.status === 204,
});

/** Feeds connectivity and foreground changes to TanStack Query. Returns the unsubscribe function. */
export function startConnectivityTracking(): () => void {
  const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
    onlineManager.setOnline(state.isConnected !== false && state.isInternetReachable !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') {
      // iOS sends no event for a network change that happened in the background.
      void NetInfo.refresh();
    }
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

export function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe((isFocused) => {
    if (isFocused) {
      listener();
    }
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
