import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { type ColorName, maxFontScales } from '@/shared/theme/tokens';

type Props = { color?: ColorName; style?: StyleProp<TextStyle>; children: string };

export function ChartLabel({ color = 'secondaryText', style, children }: Props) {
  return (
    <AppText
      variant="caption"
      color={color}
      maxFontSizeMultiplier={maxFontScales.chart}
      style={style}
    >
      {children}
    </AppText>
  );
}
