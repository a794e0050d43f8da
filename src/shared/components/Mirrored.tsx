import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';

type Props = { children: ReactNode };

/** Flips a graphic horizontally in a right-to-left language. `children` must hold no text. */
export function Mirrored({ children }: Props) {
  const { isRightToLeft } = useLocalizer();
  return <View style={isRightToLeft && styles.mirrored}>{children}</View>;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
