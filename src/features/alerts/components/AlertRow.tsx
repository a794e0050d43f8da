import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { Row } from '@/shared/components/Row';
import { Touchable } from '@/shared/components/Touchable';
import { spacing } from '@/shared/theme/tokens';

type Props = {
  title: string;
  description: string;
  dismissLabel: string;
  onPress: () => void;
  onDismiss: () => void;
};

export function AlertRow({ title, description, dismissLabel, onPress, onDismiss }: Props) {
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.content}>
        <Row icon={BellRing} title={title} description={description} />
      </Touchable>
      <IconButton icon={X} label={dismissLabel} onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
  content: { flex: 1 },
});
