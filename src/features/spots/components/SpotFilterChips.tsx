import { ScrollView, StyleSheet } from 'react-native';

import { areaValues } from '@/core/api/generated/schema';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Chip } from '@/shared/components/Chip';
import { spacing } from '@/shared/theme/tokens';

import type { SpotFilters } from '../spotFilters';

type Props = { filters: SpotFilters; onChange: (filters: SpotFilters) => void };

export function SpotFilterChips({ filters, onChange }: Props) {
  const { t, language } = useLocalizer();
  return (
    <ScrollView
      // A new instance starts at the first chip after the direction changes.
      key={language}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('estimates.dryNow')}
        isSelected={filters.isDryOnly}
        onPress={() => onChange({ ...filters, isDryOnly: !filters.isDryOnly })}
      />
      <Chip
        label={t('spots.covers.full')}
        isSelected={filters.isCoveredOnly}
        onPress={() => onChange({ ...filters, isCoveredOnly: !filters.isCoveredOnly })}
      />
      {areaValues.map((area) => (
        <Chip
          key={area}
          label={t(`spots.areas.${area}`)}
          isSelected={filters.area === area}
          onPress={() => onChange({ ...filters, area: filters.area === area ? null : area })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
