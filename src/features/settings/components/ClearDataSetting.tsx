import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { UnsentReportsWarning } from '@/features/reports/components/UnsentReportsWarning';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { Notice } from '@/shared/components/Notice';
import { ButtonRow } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';

import { useClearLocalData } from '../hooks/useClearLocalData';

export function ClearDataSetting() {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: clearLocalData, isPending, isSuccess, isError } = useClearLocalData();

  return (
    <>
      {isSuccess && <Notice icon={Check} message={t('settings.clearDataDone')} />}
      {isError && <Notice tone="error" icon={CircleAlert} message={t('settings.clearDataError')} />}
      <RowGroup>
        <ButtonRow
          isDestructive
          icon={Trash}
          title={t('settings.clearData')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('settings.clearDataTitle')}
          message={t('settings.clearDataMessage')}
          confirmLabel={t('settings.clearDataConfirm')}
          isBusy={isPending}
          onConfirm={() => clearLocalData(undefined, { onSettled: () => setIsConfirming(false) })}
          onCancel={() => setIsConfirming(false)}
        >
          <UnsentReportsWarning />
        </ConfirmationSheet>
      )}
    </>
  );
}
