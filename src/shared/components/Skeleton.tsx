import type { ReactNode } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useIsMotionReduced } from '@/shared/hooks/useIsMotionReduced';
import { colors, radii } from '@/shared/theme/tokens';

const pulseAnimation = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

type SkeletonProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** A loading state. Arrange SkeletonBlocks inside it in the layout of the final content. */
export function Skeleton({ style, children }: SkeletonProps) {
  const { t, language } = useLocalizer();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Animated.View
      accessible
      accessibilityLanguage={language}
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, !isMotionReduced && pulseAnimation]}
    >
      {children}
    </Animated.View>
  );
}

type BlockProps = { width?: DimensionValue; height: number; borderRadius?: number };

export function SkeletonBlock({
  width = '100%',
  height,
  borderRadius = radii.control,
}: BlockProps) {
  return <View style={{ width, height, borderRadius, backgroundColor: colors.raised }} />;
}
