import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { colors, maxFontScales, MIN_TOUCH_SIZE, radii, spacing } from '@/shared/theme/tokens';

import { AppTextInput } from './AppTextInput';
import { Touchable } from './Touchable';

type Props = { label: string; value: string; onChangeText: (value: string) => void };

export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useLocalizer();
  return (
    <View style={styles.field}>
      <Search size={18} color={colors.secondaryText} />
      <AppTextInput
        role="searchbox"
        maxFontSizeMultiplier={maxFontScales.fixedPanel}
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <X size={18} color={colors.secondaryText} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
