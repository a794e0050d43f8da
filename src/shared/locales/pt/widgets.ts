import type { Translations } from '../types';

export const widgets: Translations['widgets'] = {};
