import type { Translations } from '../types';

export const suggestions: Translations['suggestions'] = {};
