import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { emitConnectivity } from '@test/device';

import { startConnectivityTracking } from './connectivity';

test('a reconnection in the background is detected on foreground', () => {
  startConnectivityTracking();
  emitConnectivity(false);
  NetInfo.refresh.mockImplementationOnce(() => emitConnectivity(true));
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');

  expect(onlineManager.isOnline()).toBe(true);
});

test('reachability is checked against our own server', () => {
  jest.isolateModules(() => jest.requireActual('./connectivity'));

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.test/health');
});
