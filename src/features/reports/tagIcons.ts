import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Grip from 'lucide-react-native/icons/grip';
import Leaf from 'lucide-react-native/icons/leaf';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';

import type { ReportTag } from '@/core/api/types';

export const tagIcons: Record<ReportTag, LucideIcon> = {
  wind: Wind,
  leaves: Leaf,
  crowded: Users,
  wetPatches: Droplets,
  sand: Grip,
  closed: Lock,
};
