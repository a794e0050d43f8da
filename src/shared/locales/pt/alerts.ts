import type { Translations } from '../types';

export const alerts: Translations['alerts'] = {};
