import type { Translations } from '../types';

export const admin: Translations['admin'] = {};
