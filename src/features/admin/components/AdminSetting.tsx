import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { ButtonRow } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';

import { useAdminSessionStatus } from '../session';

export function AdminSetting() {
  const { t } = useLocalizer();
  const isUnlocked = useAdminSessionStatus() === 'unlocked';
  return (
    <RowGroup>
      <ButtonRow
        icon={isUnlocked ? LockOpen : Lock}
        title={t('admin.tools')}
        description={t(isUnlocked ? 'admin.unlocked' : 'admin.locked')}
        onPress={() => router.navigate('/admin')}
      />
    </RowGroup>
  );
}
