import type { TranslationKey } from './locales/types';

export type Credit = { name: string; url: string; descriptionKey: TranslationKey };

export const WEATHER_CREDITS: Credit[] = [
  { name: 'IPMA', url: 'https://www.ipma.pt', descriptionKey: 'credits.ipma' },
  { name: 'Open-Meteo', url: 'https://open-meteo.com', descriptionKey: 'credits.openMeteo' },
  {
    name: 'CC BY 4.0',
    url: 'https://creativecommons.org/licenses/by/4.0/',
    descriptionKey: 'credits.forecastLicense',
  },
];

export const SPOT_CREDITS: Credit[] = [
  {
    name: 'OpenStreetMap',
    url: 'https://www.openstreetmap.org/copyright',
    descriptionKey: 'credits.openStreetMap',
  },
  {
    name: 'Trucks and Fins',
    url: 'https://trucksandfins.com',
    descriptionKey: 'credits.trucksAndFins',
  },
  {
    name: 'Carris Metropolitana',
    url: 'https://www.carrismetropolitana.pt',
    descriptionKey: 'credits.carris',
  },
];

export const DESIGN_CREDITS: Credit[] = [
  {
    name: 'Fraunces',
    url: 'https://github.com/undercasetype/Fraunces',
    descriptionKey: 'credits.fraunces',
  },
  { name: 'Lucide', url: 'https://lucide.dev', descriptionKey: 'credits.lucide' },
];
