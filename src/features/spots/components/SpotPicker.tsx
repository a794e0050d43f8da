import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Spot } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { ButtonRow } from '@/shared/components/Row';
import { SearchField } from '@/shared/components/SearchField';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { spacing } from '@/shared/theme/tokens';

import { searchSpots } from '../spotSearch';

type Props = {
  spots: Spot[];
  /** The second line of a row; the default is the spot's area. */
  describeSpot?: (spot: Spot) => string;
  onSelect: (spot: Spot) => void;
};

/** A searchable list that fills its parent. */
export function SpotPicker({ spots, describeSpot, onSelect }: Props) {
  const { t } = useLocalizer();
  const [query, setQuery] = useState('');
  return (
    <View style={styles.picker}>
      <SearchField label={t('spots.search')} value={query} onChangeText={setQuery} />
      <FlashList
        data={searchSpots(spots, query)}
        keyExtractor={(spot) => spot.id}
        renderItem={({ item }) => (
          <ButtonRow
            title={item.name}
            description={describeSpot ? describeSpot(item) : t(`spots.areas.${item.area}`)}
            onPress={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={
          <StatusMessage
            icon={SearchX}
            title={t('spots.noMatchTitle')}
            message={t('spots.noMatchMessage')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.sm },
});
