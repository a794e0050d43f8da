import type { HourlyForecast } from '@/core/api/types';

export const WEATHER_PLOT_HEIGHT = 156;

// Lower bounds on each scale's range keep a breeze or a drizzle from filling its band.
const MIN_TEMPERATURE_RANGE_C = 4;
const MIN_WIND_RANGE_KMH = 15;
const MIN_RAIN_RANGE_MM = 1;

/** Maps values from `minimum` to `maximum` onto the plot's band from y `bottom` up to y `top`. */
export type Scale = { minimum: number; maximum: number; top: number; bottom: number };

export type WeatherScales = Record<'temperature' | 'wind' | 'rain', Scale>;

export function createWeatherScales(hourly: HourlyForecast[]): WeatherScales {
  const temperatures = hourly.map((entry) => entry.tempC);
  const minTemperature = Math.min(...temperatures);
  const maxTemperature = Math.max(minTemperature + MIN_TEMPERATURE_RANGE_C, ...temperatures);
  const maxWind = Math.max(MIN_WIND_RANGE_KMH, ...hourly.map((entry) => entry.windKmh));
  const maxRain = Math.max(MIN_RAIN_RANGE_MM, ...hourly.map((entry) => entry.rainMm));
  return {
    temperature: { minimum: minTemperature, maximum: maxTemperature, top: 12, bottom: 48 },
    wind: { minimum: 0, maximum: maxWind, top: 72, bottom: 108 },
    rain: { minimum: 0, maximum: maxRain, top: 120, bottom: WEATHER_PLOT_HEIGHT },
  };
}

export function getY({ minimum, maximum, top, bottom }: Scale, value: number): number {
  return bottom - ((value - minimum) / (maximum - minimum)) * (bottom - top);
}
