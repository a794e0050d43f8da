import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ProviderStatus } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { AppText } from '@/shared/components/AppText';
import { SplitLine } from '@/shared/components/SplitLine';

import { Badge } from './Badge';
import type { ProviderHealth } from '../providerHealth';

const badgeProps = {
  working: { icon: Check, color: 'success' },
  failing: { icon: TriangleAlert, color: 'danger' },
  overdue: { icon: ClockAlert, color: 'danger' },
  unused: { icon: Minus, color: 'secondaryText' },
} as const;

type Props = { provider: ProviderStatus['provider']; health: ProviderHealth };

export function ProviderHealthLine({ provider, health }: Props) {
  const { t } = useLocalizer();
  return (
    <SplitLine>
      <AppText variant="bodyStrong">{t(`admin.providers.names.${provider}`)}</AppText>
      <Badge {...badgeProps[health]} label={t(`admin.providers.health.${health}`)} />
    </SplitLine>
  );
}
