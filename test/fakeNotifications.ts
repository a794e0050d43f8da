// An in-memory replacement for expo-notifications.

export const notificationCenter = {};

export function resetNotificationCenter() {
  Object.assign(notificationCenter, {
    isPermissionGranted: true,
    pendingRequests: {},
    lastResponse: null,
    emitReceived: null,
    emitResponse: null,
  });
}

function createSubscriber(emitterName) {
  return (listener) => {
    notificationCenter[emitterName] = listener;
    return { remove: () => (notificationCenter[emitterName] = null) };
  };
}

export const notificationsModule = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({
    granted: notificationCenter.isPermissionGranted,
  })),
  scheduleNotificationAsync: async (request) => {
    notificationCenter.pendingRequests[request.identifier] = request;
  },
  cancelScheduledNotificationAsync: async (identifier) => {
    delete notificationCenter.pendingRequests[identifier];
  },
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse: () => (notificationCenter.lastResponse = null),
  addNotificationReceivedListener: createSubscriber('emitReceived'),
  addNotificationResponseReceivedListener: createSubscriber('emitResponse'),
};
