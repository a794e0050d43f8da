import * as v from 'valibot';

import { UNIT_SYSTEMS } from '@/core/i18n/unitFormatters';
import { LANGUAGES } from '@/shared/locales';

import { createPersistedStore } from '../createPersistedStore';

export const useSettingsStore = createPersistedStore({
  name: 'settings',
  schema: v.object({
    language: v.fallback(v.picklist(['system', ...LANGUAGES]), 'system'),
    unitSystem: v.fallback(v.picklist(UNIT_SYSTEMS), 'metric'),
  }),
});
