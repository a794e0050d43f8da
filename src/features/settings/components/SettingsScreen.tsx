import Constants from 'expo-constants';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { UNIT_SYSTEMS } from '@/core/i18n/unitFormatters';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useSettingsStore } from '@/core/storage/stores/settingsStore';
import { AdminSetting } from '@/features/admin/components/AdminSetting';
import { LocationSetting } from '@/features/location/components/LocationSetting';
import { UnsentReports } from '@/features/reports/components/UnsentReports';
import { AppText } from '@/shared/components/AppText';
import { ButtonRow, RadioRow } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { Section } from '@/shared/components/Section';
import { locales } from '@/shared/locales';

import { ClearDataSetting } from './ClearDataSetting';

export function SettingsScreen() {
  const { t } = useLocalizer();
  const settings = useSettingsStore();
  return (
    <Screen>
      <ScreenHeader title={t('tabs.settings')} />
      <ScreenContent>
        <Section title={t('settings.general')}>
          <RowGroup>
            <ButtonRow
              icon={Languages}
              title={t('settings.language')}
              description={
                settings.language === 'system'
                  ? t('settings.systemLanguage')
                  : locales[settings.language].nativeName
              }
              onPress={() => router.navigate('/settings/language')}
            />
          </RowGroup>
          <LocationSetting />
        </Section>
        <Section title={t('settings.units')}>
          <RowGroup role="radiogroup">
            {UNIT_SYSTEMS.map((unitSystem) => (
              <RadioRow
                key={unitSystem}
                title={t(`settings.unitSystems.${unitSystem}`)}
                description={t(`settings.unitExamples.${unitSystem}`)}
                isSelected={settings.unitSystem === unitSystem}
                onPress={() => useSettingsStore.setState({ unitSystem })}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('settings.about')}>
          <RowGroup>
            <ButtonRow
              icon={ShieldCheck}
              title={t('privacy.title')}
              onPress={() => router.navigate('/settings/privacy')}
            />
            <ButtonRow
              icon={Info}
              title={t('credits.title')}
              onPress={() => router.navigate('/settings/credits')}
            />
          </RowGroup>
        </Section>
        <UnsentReports />
        <Section title={t('settings.data')}>
          <AdminSetting />
          <ClearDataSetting />
        </Section>
        <View>
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.version}
          >{`Enxuto ${Constants.expoConfig?.version ?? ''}`}</AppText>
          <AppText variant="caption" color="secondaryText" style={styles.version}>
            {t('settings.tagline')}
          </AppText>
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
