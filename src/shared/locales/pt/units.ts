import type { Translations } from '../types';

export const units: Translations['units'] = {
  celsius: '%{value}°C',
  fahrenheit: '%{value}°F',
  kilometresPerHour: '%{value} km/h',
  milesPerHour: '%{value} mph',
  millimetres: '%{value} mm',
  inches: '%{value} pol.',
  metres: '%{value} m',
  kilometres: '%{value} km',
  feet: '%{value} pés',
  miles: '%{value} mi',
};
