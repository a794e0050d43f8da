import type { Translator } from './translator';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const MILLIMETERS_PER_INCH = 25.4;

/** Each function takes the API's metric value and formats it in the chosen unit system. */
export type UnitFormatters = {
  formatTemperature: (celsius: number) => string;
  formatWindSpeed: (kilometersPerHour: number) => string;
  formatRain: (millimeters: number) => string;
  formatDistance: (meters: number) => string;
  formatPercent: (fraction: number) => string;
  formatFactor: (factor: number) => string;
};

function roundToTen(value: number): number {
  return Math.round(value / 10) * 10;
}

export function createUnitFormatters(
  intlLocale: string,
  unitSystem: UnitSystem,
  t: Translator,
): UnitFormatters {
  function createFormatter(digitCount: number): (value: number) => string {
    const format = new Intl.NumberFormat(intlLocale, {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    // Adding zero turns a rounded -0 into 0.
    return (value) => format.format(Number(value.toFixed(digitCount)) + 0);
  }

  const formatInteger = createFormatter(0);
  const formatTenths = createFormatter(1);
  const formatHundredths = createFormatter(2);
  const percentFormat = new Intl.NumberFormat(intlLocale, { style: 'percent' });
  const formatPercent = (fraction: number) => percentFormat.format(fraction);
  const formatFactor = (factor: number) => `×${formatHundredths(factor)}`;

  if (unitSystem === 'imperial') {
    return {
      formatPercent,
      formatFactor,
      formatTemperature: (celsius) =>
        t('units.fahrenheit', { value: formatInteger(celsius * 1.8 + 32) }),
      formatWindSpeed: (kilometersPerHour) =>
        t('units.milesPerHour', {
          value: formatInteger((kilometersPerHour * 1000) / METERS_PER_MILE),
        }),
      formatRain: (millimeters) => {
        const inches = millimeters / MILLIMETERS_PER_INCH;
        const isTrace = inches > 0 && inches < 0.005;
        const value = isTrace ? `<${formatHundredths(0.01)}` : formatHundredths(inches);
        return t('units.inches', { value });
      },
      formatDistance: (meters) =>
        meters < METERS_PER_MILE / 10
          ? t('units.feet', { value: formatInteger(roundToTen(meters / METERS_PER_FOOT)) })
          : t('units.miles', { value: formatTenths(meters / METERS_PER_MILE) }),
    };
  }
  return {
    formatPercent,
    formatFactor,
    formatTemperature: (celsius) => t('units.celsius', { value: formatInteger(celsius) }),
    formatWindSpeed: (kilometersPerHour) =>
      t('units.kilometersPerHour', { value: formatInteger(kilometersPerHour) }),
    formatRain: (millimeters) => t('units.millimeters', { value: formatTenths(millimeters) }),
    formatDistance: (meters) =>
      roundToTen(meters) < 1000
        ? t('units.meters', { value: formatInteger(roundToTen(meters)) })
        : t('units.kilometers', { value: formatTenths(meters / 1000) }),
  };
}
