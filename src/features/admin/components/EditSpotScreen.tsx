import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { StatusMessage } from '@/shared/components/StatusMessage';

import { ItemLoader } from './ItemLoader';
import { SpotForm } from './SpotForm';
import { useAdminSpots, useUpdateSpot } from '../queries/spots';
import { getSpotValues } from '../spotForm';

export function EditSpotScreen() {
  const { t } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAdminSpots();
  const mutation = useUpdateSpot(id);
  const title = t('admin.spots.edit');
  return (
    <ItemLoader
      key={id}
      title={title}
      query={query}
      itemId={id}
      missingState={
        <StatusMessage
          icon={MapPinOff}
          title={t('spots.removedTitle')}
          message={t('common.notFoundMessage')}
        />
      }
      renderForm={(spot) => (
        <SpotForm
          title={title}
          defaultValues={getSpotValues(spot)}
          mutation={mutation}
          editedSpot={spot}
        />
      )}
    />
  );
}
