import type { Translations } from '../types';

export const radar: Translations['radar'] = {};
