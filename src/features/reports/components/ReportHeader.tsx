import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GroundState } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useNow } from '@/core/time/useNow';
import { StateBadge } from '@/features/estimates/components/StateBadge';
import { AccessibleView } from '@/shared/components/AccessibleView';
import { AppText } from '@/shared/components/AppText';
import { spacing } from '@/shared/theme/tokens';

type Props = { state: GroundState; observedAt: number; children?: ReactNode };

export function ReportHeader({ state, observedAt, children }: Props) {
  const { t, formatAge } = useLocalizer();
  const now = useNow();
  return (
    <View style={styles.header}>
      <StateBadge state={state} size={28} />
      <AccessibleView style={styles.texts}>
        <AppText variant="bodyStrong">{t(`states.${state}`)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatAge(observedAt, now)}
        </AppText>
      </AccessibleView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
