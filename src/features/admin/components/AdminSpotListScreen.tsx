import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Spot } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { searchSpots } from '@/features/spots/spotSearch';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { ButtonRow } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SearchField } from '@/shared/components/SearchField';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { joinDetails } from '@/shared/text';
import { spacing } from '@/shared/theme/tokens';

import { Badge } from './Badge';
import { QueryList } from './QueryList';
import { useAdminSpots } from '../queries/spots';

function openNewSpotForm(): void {
  router.navigate('/admin/spots/new');
}

export function AdminSpotListScreen() {
  const { t } = useLocalizer();
  const query = useAdminSpots();
  const [searchText, setSearchText] = useState('');
  const hasNoSpots = query.data?.length === 0;

  return (
    <Screen>
      <ScreenHeader title={t('admin.spots.all')} navigation="back">
        <IconButton isActive icon={Plus} label={t('admin.spots.add')} onPress={openNewSpotForm} />
      </ScreenHeader>
      {!hasNoSpots && (
        <View style={styles.search}>
          <SearchField label={t('spots.search')} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <QueryList
        query={query}
        items={searchSpots(query.data ?? [], searchText)}
        skeletonHeight={68}
        getItemKey={(spot) => spot.id}
        renderItem={(spot) => <AdminSpotRow spot={spot} />}
        emptyState={
          hasNoSpots ? (
            <StatusMessage
              icon={MapPinPlus}
              title={t('spots.emptyTitle')}
              message={t('admin.spots.emptyMessage')}
            >
              <Button label={t('admin.spots.add')} onPress={openNewSpotForm} />
            </StatusMessage>
          ) : (
            <StatusMessage
              icon={SearchX}
              title={t('spots.noMatchTitle')}
              message={t('spots.noMatchMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

function AdminSpotRow({ spot }: { spot: Spot }) {
  const { t } = useLocalizer();
  return (
    <RowGroup>
      <ButtonRow
        title={spot.name}
        description={joinDetails([
          t(`spots.areas.${spot.area}`),
          t(`spots.surfaces.${spot.surface}`),
        ])}
        onPress={() => router.navigate({ pathname: '/admin/spots/[id]', params: { id: spot.id } })}
        badge={spot.status !== 'active' && <Badge icon={EyeOff} label={t('admin.spots.hidden')} />}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
