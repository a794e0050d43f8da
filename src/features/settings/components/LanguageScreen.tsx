import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useSettingsStore } from '@/core/storage/stores/settingsStore';
import { RadioRow } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { LANGUAGES, locales } from '@/shared/locales';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

export function LanguageScreen() {
  const { t } = useLocalizer();
  const selectedLanguage = useSettingsStore((state) => state.language);
  return (
    <Screen>
      <ScreenHeader navigation="back" title={t('settings.language')} />
      <ScreenContent>
        <RowGroup role="radiogroup">
          {LANGUAGE_OPTIONS.map((language) => (
            <RadioRow
              key={language}
              title={
                language === 'system' ? t('settings.systemLanguage') : locales[language].nativeName
              }
              language={language === 'system' ? undefined : language}
              isSelected={language === selectedLanguage}
              onPress={() => useSettingsStore.setState({ language })}
            />
          ))}
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}
