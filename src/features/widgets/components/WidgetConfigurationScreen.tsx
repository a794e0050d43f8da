import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import type { WidgetConfigurationProps } from '@/core/adapters/widgetHost/WidgetHost';
import { AppProviders } from '@/core/AppProviders';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { setWidgetSpotId } from '@/core/storage/stores/widgetStore';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { spacing } from '@/shared/theme/tokens';

import { WidgetSpotPicker } from './WidgetSpotPicker';
import { updateWidget } from '../updateWidget';

/** The root of Android's configuration activity, which runs outside the app's navigation. */
export function WidgetConfigurationScreen(props: WidgetConfigurationProps) {
  return (
    <SafeAreaProvider>
      <AppProviders>
        <StatusBar style="light" />
        <SpotSelection {...props} />
      </AppProviders>
    </SafeAreaProvider>
  );
}

function SpotSelection({ widget, onFinish }: WidgetConfigurationProps) {
  const { t } = useLocalizer();

  async function selectSpot(spotId: string) {
    await setWidgetSpotId(widget.id, spotId);
    onFinish('ok');
    await updateWidget(widget);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('widgets.labels.chooseSpot')}
        subtitle={t(`widgets.kinds.${widget.kind}`)}
      >
        <IconButton icon={X} label={t('common.cancel')} onPress={() => onFinish('cancel')} />
      </ScreenHeader>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <SafeAreaView edges={['bottom']} style={styles.picker}>
          <WidgetSpotPicker onSelect={(spot) => void selectSpot(spot.id)} />
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  picker: { flex: 1, paddingHorizontal: spacing.lg },
});
