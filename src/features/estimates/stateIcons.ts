import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplet from 'lucide-react-native/icons/droplet';
import Minus from 'lucide-react-native/icons/minus';
import Waves from 'lucide-react-native/icons/waves-horizontal';

import type { SpotState } from '@/core/api/types';

export const stateIcons: Record<SpotState, LucideIcon> = {
  dry: Check,
  damp: Droplet,
  puddles: Waves,
  soaked: CloudRain,
  unknown: Minus,
};
