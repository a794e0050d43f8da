import { useLocalizer } from '@/core/i18n/useLocalizer';

import { SpotForm } from './SpotForm';
import { useCreateSpot } from '../queries/spots';
import { NEW_SPOT_VALUES } from '../spotForm';

export function NewSpotScreen() {
  const { t } = useLocalizer();
  const mutation = useCreateSpot();
  return (
    <SpotForm title={t('admin.spots.add')} defaultValues={NEW_SPOT_VALUES} mutation={mutation} />
  );
}
