import { StyleSheet, View } from 'react-native';

import { groundStateValues } from '@/core/api/generated/schema';
import type { GroundState } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { StateBadge } from '@/features/estimates/components/StateBadge';
import { AppText } from '@/shared/components/AppText';
import { cardStyle } from '@/shared/components/Card';
import { Touchable } from '@/shared/components/Touchable';
import { useIsTextLarge } from '@/shared/hooks/useIsTextLarge';
import { applyOpacity, colors, spacing } from '@/shared/theme/tokens';

type Props = { value: GroundState | undefined; onChange: (state: GroundState) => void };

export function StatePicker({ value, onChange }: Props) {
  const { t } = useLocalizer();
  const isTextLarge = useIsTextLarge();
  return (
    <View role="radiogroup" aria-label={t('reports.formTitle')} style={styles.options}>
      {groundStateValues.map((state) => (
        <Touchable
          key={state}
          role="radio"
          aria-checked={state === value}
          onPress={() => onChange(state)}
          style={[
            cardStyle,
            styles.option,
            isTextLarge && styles.fullWidth,
            state === value && [
              styles.selected,
              { borderColor: colors[state], backgroundColor: applyOpacity(colors[state], 0.12) },
            ],
          ]}
        >
          <StateBadge state={state} size={32} />
          <View>
            <AppText variant="bodyStrong">{t(`states.${state}`)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t(`reports.stateHints.${state}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  option: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm },
  fullWidth: { flexBasis: '100%' },
  selected: { borderWidth: 2, padding: spacing.lg - 1 },
});
