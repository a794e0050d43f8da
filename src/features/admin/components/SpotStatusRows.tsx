import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import { useController } from 'react-hook-form';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { AppText } from '@/shared/components/AppText';
import { Row, SwitchRow } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';

import type { SpotFormValues } from '../spotForm';

type Props = { dryingFactor: number };

/** The part of the SpotForm that only an existing spot has. */
export function SpotStatusRows({ dryingFactor }: Props) {
  const { t, formatFactor } = useLocalizer();
  const { field } = useController<SpotFormValues, 'status'>({ name: 'status' });
  const isVisible = field.value === 'active';
  return (
    <RowGroup>
      <SwitchRow
        icon={isVisible ? Eye : EyeOff}
        title={t('admin.spots.visible')}
        description={t('admin.spots.visibleDetail')}
        value={isVisible}
        onValueChange={(shouldShow) => field.onChange(shouldShow ? 'active' : 'rejected')}
      />
      <Row
        icon={Gauge}
        title={t('admin.spots.dryingFactor')}
        description={t('admin.spots.dryingFactorDetail')}
        badge={<AppText variant="heading">{formatFactor(dryingFactor)}</AppText>}
      />
    </RowGroup>
  );
}
