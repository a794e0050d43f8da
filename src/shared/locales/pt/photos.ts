import type { Translations } from '../types';

export const photos: Translations['photos'] = {};
