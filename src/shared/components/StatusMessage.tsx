import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useIsTextLarge } from '@/shared/hooks/useIsTextLarge';
import { colors, radii, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';

type Props = {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
};

/** An empty, error or success state that replaces a screen's or section's content. */
export function StatusMessage({ icon: Icon, title, message, children }: Props) {
  const isTextLarge = useIsTextLarge();
  useAnnouncement(title);
  return (
    <View style={[styles.container, isTextLarge && styles.fullWidth]}>
      <View style={styles.iconCircle}>
        <Icon size={28} color={colors.accent} />
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  fullWidth: { paddingHorizontal: spacing.sm },
  iconCircle: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  actions: { gap: spacing.sm, maxWidth: '100%', marginTop: spacing.md },
});
