import type { ImageRequireSource } from 'react-native';

import type { SpotState } from '@/core/api/types';

import type { PinSize } from './pinSizes';

type Variants = { plain: ImageRequireSource; ring: ImageRequireSource };

/** The output of scripts/generatePinImages.ts. Metro needs each path as a literal. */
export const pinImages: Record<SpotState, Record<PinSize, Variants>> = {
  dry: {
    small: {
      plain: require('@assets/pins/dry-small.png'),
      ring: require('@assets/pins/dry-small-ring.png'),
    },
    large: {
      plain: require('@assets/pins/dry-large.png'),
      ring: require('@assets/pins/dry-large-ring.png'),
    },
    selected: {
      plain: require('@assets/pins/dry-selected.png'),
      ring: require('@assets/pins/dry-selected-ring.png'),
    },
  },
  damp: {
    small: {
      plain: require('@assets/pins/damp-small.png'),
      ring: require('@assets/pins/damp-small-ring.png'),
    },
    large: {
      plain: require('@assets/pins/damp-large.png'),
      ring: require('@assets/pins/damp-large-ring.png'),
    },
    selected: {
      plain: require('@assets/pins/damp-selected.png'),
      ring: require('@assets/pins/damp-selected-ring.png'),
    },
  },
  puddles: {
    small: {
      plain: require('@assets/pins/puddles-small.png'),
      ring: require('@assets/pins/puddles-small-ring.png'),
    },
    large: {
      plain: require('@assets/pins/puddles-large.png'),
      ring: require('@assets/pins/puddles-large-ring.png'),
    },
    selected: {
      plain: require('@assets/pins/puddles-selected.png'),
      ring: require('@assets/pins/puddles-selected-ring.png'),
    },
  },
  soaked: {
    small: {
      plain: require('@assets/pins/soaked-small.png'),
      ring: require('@assets/pins/soaked-small-ring.png'),
    },
    large: {
      plain: require('@assets/pins/soaked-large.png'),
      ring: require('@assets/pins/soaked-large-ring.png'),
    },
    selected: {
      plain: require('@assets/pins/soaked-selected.png'),
      ring: require('@assets/pins/soaked-selected-ring.png'),
    },
  },
  unknown: {
    small: {
      plain: require('@assets/pins/unknown-small.png'),
      ring: require('@assets/pins/unknown-small-ring.png'),
    },
    large: {
      plain: require('@assets/pins/unknown-large.png'),
      ring: require('@assets/pins/unknown-large-ring.png'),
    },
    selected: {
      plain: require('@assets/pins/unknown-selected.png'),
      ring: require('@assets/pins/unknown-selected-ring.png'),
    },
  },
};
