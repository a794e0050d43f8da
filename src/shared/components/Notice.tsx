import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { colors, radii, spacing } from '@/shared/theme/tokens';

import { AccessibleView } from './AccessibleView';
import { AppText } from './AppText';

type Props = {
  icon: LucideIcon;
  message: string;
  tone?: 'info' | 'error';
  style?: StyleProp<ViewStyle>;
};

/** A short message shown beside content, such as a failed send or a stale cache. */
export function Notice({ icon: Icon, message, tone = 'info', style }: Props) {
  const isError = tone === 'error';
  useAnnouncement(message);
  return (
    <AccessibleView role={isError ? 'alert' : 'status'} style={[styles.notice, style]}>
      <Icon size={16} color={isError ? colors.danger : colors.secondaryText} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </AccessibleView>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  message: { flexShrink: 1 },
});
