export const states = {
  dry: 'Dry',
  damp: 'Damp',
  puddles: 'Puddles',
  soaked: 'Soaked',
  unknown: 'Unknown',
};
