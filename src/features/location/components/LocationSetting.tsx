import { useMutation } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useLocationStore } from '@/core/storage/stores/locationStore';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { SwitchRow } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';

import { disableLocation, enableLocation } from '../position';

export function LocationSetting() {
  const { t } = useLocalizer();
  const isEnabled = useLocationStore((state) => state.preference === 'on');
  const request = useMutation({ mutationFn: enableLocation, gcTime: 0 });

  function handleValueChange(shouldEnable: boolean) {
    if (shouldEnable) {
      request.mutate();
    } else {
      request.reset();
      disableLocation();
    }
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={LocateFixed}
          title={t('location.useLocation')}
          description={t('location.reason')}
          value={isEnabled || request.isPending}
          onValueChange={handleValueChange}
        />
      </RowGroup>
      {request.data?.status === 'unavailable' && (
        <Notice icon={LocateOff} message={t('location.unavailable')} />
      )}
      {request.data?.status === 'denied' && (
        <>
          <Notice tone="error" icon={LocateOff} message={t('location.denied')} />
          <Button
            variant="secondary"
            label={t('common.openSystemSettings')}
            onPress={() => void Linking.openSettings()}
          />
        </>
      )}
    </>
  );
}
