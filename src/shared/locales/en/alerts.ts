export const alerts = {
  title: 'Dry alerts',
  create: 'Tell me when it’s dry',
  cancel: 'Cancel alert',
  scheduled: 'We’ll tell you around %{time}',
  waiting: 'Waiting for two dry hours in the forecast',
  error: 'Couldn’t set the alert. Try again.',
  deniedTitle: 'Notifications are off',
  deniedMessage:
    'To hear when a spot is dry, allow notifications for Enxuto in your phone’s settings.',
  messageTitle: '%{name} should be dry by now',
  messageDryUntil: 'The forecast has it dry until about %{time}.',
  messageStaysDry: 'The forecast has it staying dry.',
};
