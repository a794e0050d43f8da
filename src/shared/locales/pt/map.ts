import type { Translations } from '../types';

export const map: Translations['map'] = {};
