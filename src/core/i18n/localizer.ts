import { type Calendar, getCalendars, getLocales, type Locale } from 'expo-localization';
import { shallow } from 'zustand/shallow';

import { useSettingsStore } from '@/core/storage/stores/settingsStore';
import { isRightToLeftLanguage, type Language, locales } from '@/shared/locales';

import { resolveSystemLanguage } from './resolveLanguage';
import { createTimeFormatters, type TimeFormatters } from './timeFormatters';
import { createTranslator, type Translator } from './translator';
import { createUnitFormatters, type UnitFormatters, type UnitSystem } from './unitFormatters';

export type LocalizerOptions = {
  language: Language;
  unitSystem: UnitSystem;
  uses24HourClock: boolean;
};

/** Produces all user-facing text for one language, clock format and unit system. */
export type Localizer = LocalizerOptions &
  TimeFormatters &
  UnitFormatters & { t: Translator; isRightToLeft: boolean };

export function createLocalizer(options: LocalizerOptions): Localizer {
  const t = createTranslator(options.language);
  const { intlLocale } = locales[options.language];
  return {
    ...options,
    t,
    isRightToLeft: isRightToLeftLanguage(options.language),
    ...createTimeFormatters(intlLocale, options.uses24HourClock, t),
    ...createUnitFormatters(intlLocale, options.unitSystem, t),
  };
}

export function resolveLocalizerOptions(
  settings: { language: Language | 'system'; unitSystem: UnitSystem },
  systemLocales: Locale[],
  systemCalendars: Calendar[],
): LocalizerOptions {
  return {
    language:
      settings.language === 'system'
        ? resolveSystemLanguage(systemLocales.map((locale) => locale.languageTag))
        : settings.language,
    unitSystem: settings.unitSystem,
    uses24HourClock: systemCalendars[0]?.uses24hourClock ?? true,
  };
}

let latest: { options: LocalizerOptions; localizer: Localizer } | undefined;

/**
 * The localizer for code outside React, such as background tasks. Components use `useLocalizer`.
 * It is the same object until an option changes, so caches that are keyed by it stay valid.
 */
export function getCurrentLocalizer(): Localizer {
  const options = resolveLocalizerOptions(
    useSettingsStore.getState(),
    getLocales(),
    getCalendars(),
  );
  if (!latest || !shallow(latest.options, options)) {
    latest = { options, localizer: createLocalizer(options) };
  }
  return latest.localizer;
}
