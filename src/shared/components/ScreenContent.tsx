import type { ReactNode, Ref } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/shared/theme/tokens';

import { PullToRefresh } from './PullToRefresh';

// Keeps a focused field and its error clear of a ScreenFooter with a Notice above the keyboard.
const KEYBOARD_OFFSET = 160;

type Props = Pick<ScrollViewProps, 'onScroll'> & {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
};

export function ScreenContent({ ref, onRefresh, onScroll, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
