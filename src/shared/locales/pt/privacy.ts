import type { Translations } from '../types';

export const privacy: Translations['privacy'] = {};
