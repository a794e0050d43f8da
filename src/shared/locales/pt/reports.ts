import type { Translations } from '../types';

export const reports: Translations['reports'] = {};
