import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { FixedPanel } from '@/shared/components/FixedPanel';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { spacing } from '@/shared/theme/tokens';

type Props = {
  index: number;
  photoCount: number;
  hint?: string;
  /** The buttons below the photo. */
  actions: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

/** The full-screen frame around one photo of a series. */
export function PhotoFrame({ index, photoCount, hint, actions, onClose, children }: Props) {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const title = t('photos.position', { number: index + 1, total: photoCount });
  return (
    <Screen onAccessibilityEscape={onClose}>
      <ScreenHeader title={title} subtitle={hint}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </ScreenHeader>
      {children}
      <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.md }]}>
        <FixedPanel>{actions}</FixedPanel>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
