import { useCalendars, useLocales } from 'expo-localization';
import { type ReactNode, useMemo } from 'react';

import { useSettingsStore } from '@/core/storage/stores/settingsStore';

import { LayoutDirection } from './LayoutDirection';
import { createLocalizer, resolveLocalizerOptions } from './localizer';
import { LocalizerContext } from './useLocalizer';

type Props = { children: ReactNode };

export function LocalizerProvider({ children }: Props) {
  const { language, unitSystem, uses24HourClock } = resolveLocalizerOptions(
    useSettingsStore(),
    useLocales(),
    useCalendars(),
  );
  const localizer = useMemo(
    () => createLocalizer({ language, unitSystem, uses24HourClock }),
    [language, unitSystem, uses24HourClock],
  );
  return (
    <LocalizerContext value={localizer}>
      <LayoutDirection>{children}</LayoutDirection>
    </LocalizerContext>
  );
}
