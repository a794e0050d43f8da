export const location = {
  useLocation: 'Use my location',
  reason: 'Shows how far each spot is. It never leaves your phone.',
  denied: 'Location is blocked for Enxuto. Allow it in your phone’s settings.',
  unavailable: 'Couldn’t find you. Check that your phone’s location is on.',
};
