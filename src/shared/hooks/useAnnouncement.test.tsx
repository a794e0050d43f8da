import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { emitConnectivity } from '@test/device';
import { advanceTime, renderApp } from '@test/renderApp';
import { fillField, pressControl } from '@test/userActions';

const announceMessage = AccessibilityInfo.announceForAccessibility;

beforeEach(() => announceMessage.mockClear());

test('a field error is announced', async () => {
  await renderApp('/admin');

  await pressControl('Unlock');

  expect(announceMessage).toHaveBeenLastCalledWith('Fill this in.');
});

test('a search without results is announced', async () => {
  await renderApp('/spots');

  await fillField('Search spots', 'zzz');

  expect(announceMessage).toHaveBeenLastCalledWith('No spots match');
});

test('a notice on two mounted screens is announced once', async () => {
  await renderApp('/spots');
  act(() => router.push('/spot/monsanto'));
  await advanceTime();

  act(() => emitConnectivity(false));
  await advanceTime();

  expect(announceMessage.mock.calls).toEqual([['Offline · Last updated 11:10']]);
});
