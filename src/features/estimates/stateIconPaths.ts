import type { SpotState } from '@/core/api/types';

/** The Lucide icons (ISC licence) of `stateIcons` as SVG path data, for pin images and widgets. */
export const STATE_ICON_PATHS: Record<SpotState, string> = {
  dry: 'M20 6 9 17l-5-5',
  damp: 'M12 22a7 7 0 0 0 7-7c0-2-1-3.9-3-5.5s-3.5-4-4-6.5c-.5 2.5-2 4.9-4 6.5S5 13 5 15a7 7 0 0 0 7 7',
  puddles: 'M2 5q2.5 2 5 0t5 0 5 0 5 0M2 12q2.5 2 5 0t5 0 5 0 5 0M2 19q2.5 2 5 0t5 0 5 0 5 0',
  soaked: 'M4 14.899A7 7 0 1 1 15.71 8h1.79a4.5 4.5 0 0 1 2.5 8.242M16 14v6M8 14v6M12 16v6',
  unknown: 'M5 12h14',
};
