import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useLocationStore } from '@/core/storage/stores/locationStore';
import { Notice } from '@/shared/components/Notice';
import { PermissionDeniedNotice } from '@/shared/components/PermissionDeniedNotice';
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
        <PermissionDeniedNotice icon={LocateOff} message={t('location.denied')} />
      )}
    </>
  );
}
