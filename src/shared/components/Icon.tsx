import type { LucideIcon, LucideProps } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import List from 'lucide-react-native/icons/list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Send from 'lucide-react-native/icons/send';
import Undo from 'lucide-react-native/icons/undo-2';

import { Mirrored } from './Mirrored';

const DIRECTIONAL_ICONS = [
  ArrowLeft,
  ChevronLeft,
  ChevronRight,
  ExternalLink,
  List,
  Megaphone,
  Send,
  Undo,
];

type Props = Pick<LucideProps, 'size' | 'color'> & { icon: LucideIcon };

/** Draws `icon`, mirrored in a right-to-left language if it points along the reading direction. */
export function Icon({ icon: Glyph, ...glyphProps }: Props) {
  const glyph = <Glyph {...glyphProps} />;
  return DIRECTIONAL_ICONS.includes(Glyph) ? <Mirrored>{glyph}</Mirrored> : glyph;
}
