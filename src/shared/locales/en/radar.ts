export const radar = {
  show: 'Show rain radar',
  hide: 'Hide rain radar',
  play: 'Play radar',
  pause: 'Pause radar',
  lightRain: 'Light',
  heavyRain: 'Heavy',
  noRain: 'No rain on the radar',
  noRecentFrame: 'No recent radar image',
  loadError: 'Couldn’t load the radar',
};
