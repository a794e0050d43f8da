import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import type { ColorName } from '@/shared/theme/tokens';

// Axis labels have fixed positions and would overlap at larger scales.
const MAX_FONT_SCALE = 1.15;

type Props = { color?: ColorName; style?: StyleProp<TextStyle>; children: string };

export function ChartLabel({ color = 'secondaryText', style, children }: Props) {
  return (
    <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} style={style}>
      {children}
    </AppText>
  );
}
