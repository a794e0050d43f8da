import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';

type Props = { icon: LucideIcon; text: string };

/** A line of secondary text with a leading icon. */
export function IconText({ icon: Icon, text }: Props) {
  return (
    <View style={styles.line}>
      <Icon size={16} color={colors.secondaryText} />
      <AppText variant="label" color="secondaryText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
