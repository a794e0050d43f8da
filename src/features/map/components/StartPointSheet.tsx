import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { ScrollView, StyleSheet } from 'react-native';

import type { Spot } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { SpotPicker } from '@/features/spots/components/SpotPicker';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { FixedPanel } from '@/shared/components/FixedPanel';
import { Notice } from '@/shared/components/Notice';
import { spacing } from '@/shared/theme/tokens';

import type { StartPointRequest } from '../hooks/useStartPoint';

const CAUSE_KEYS = {
  off: 'map.locationOff',
  denied: 'location.denied',
  unavailable: 'location.unavailable',
} as const;

type Props = { request: StartPointRequest; spots: Spot[] };

/** Both prompts share one BottomSheet instance, because iOS cannot swap one Modal for another. */
export function StartPointSheet({ request, spots }: Props) {
  const { t } = useLocalizer();
  const { prompt } = request;
  if (!prompt) {
    return null;
  }
  if (prompt.kind === 'spotPicker') {
    return (
      <BottomSheet title={t('map.pickStartSpot')} isFullHeight onClose={request.clearRequest}>
        {prompt.cause && (
          <FixedPanel>
            <Notice icon={LocateOff} message={t(CAUSE_KEYS[prompt.cause])} />
          </FixedPanel>
        )}
        <SpotPicker spots={spots} onSelect={request.selectSpot} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={t('map.nearestDry')} onClose={request.clearRequest}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText color="secondaryText" style={styles.reason}>
          {t('map.locationReason')}
        </AppText>
        <Button
          icon={LocateFixed}
          label={t('location.useLocation')}
          isBusy={request.isLocating}
          onPress={request.locateUser}
        />
        <Button
          variant="secondary"
          label={t('map.pickStartSpot')}
          disabled={request.isLocating}
          onPress={request.openSpotPicker}
        />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  reason: { marginBottom: spacing.md },
});
