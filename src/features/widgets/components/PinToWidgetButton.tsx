import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useWidgetStore } from '@/core/storage/stores/widgetStore';
import { IconButton } from '@/shared/components/IconButton';

type Props = { spotId: string };

export function PinToWidgetButton({ spotId }: Props) {
  const { t } = useLocalizer();

  function pinSpot() {
    useWidgetStore.setState({ pinnedSpotId: spotId });
    router.navigate('/widgets');
  }

  return <IconButton icon={LayoutGrid} label={t('widgets.pin')} onPress={pinSpot} />;
}
