import * as z from 'zod';

import { UNIT_SYSTEMS } from '@/core/i18n/unitFormatters';
import { LANGUAGES } from '@/shared/locales';

import { createPersistedStore } from '../createPersistedStore';

export const useSettingsStore = createPersistedStore({
  name: 'settings',
  schema: z.object({
    language: z.enum(['system', ...LANGUAGES]).catch('system'),
    unitSystem: z.enum(UNIT_SYSTEMS).catch('metric'),
  }),
});
