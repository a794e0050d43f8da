import type { Translator } from './translator';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const MILLIMETRES_PER_INCH = 25.4;

/** Each function takes the API's metric value and formats it in the chosen unit system. */
export type UnitFormatters = {
  formatTemperature: (celsius: number) => string;
  formatWindSpeed: (kilometresPerHour: number) => string;
  formatRain: (millimetres: number) => string;
  formatDistance: (metres: number) => string;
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
      formatWindSpeed: (kilometresPerHour) =>
        t('units.milesPerHour', {
          value: formatInteger((kilometresPerHour * 1000) / METRES_PER_MILE),
        }),
      formatRain: (millimetres) => {
        const inches = millimetres / MILLIMETRES_PER_INCH;
        const isTrace = inches > 0 && inches < 0.005;
        const value = isTrace ? `<${formatHundredths(0.01)}` : formatHundredths(inches);
        return t('units.inches', { value });
      },
      formatDistance: (metres) =>
        metres < METRES_PER_MILE / 10
          ? t('units.feet', { value: formatInteger(roundToTen(metres / METRES_PER_FOOT)) })
          : t('units.miles', { value: formatTenths(metres / METRES_PER_MILE) }),
    };
  }
  return {
    formatPercent,
    formatFactor,
    formatTemperature: (celsius) => t('units.celsius', { value: formatInteger(celsius) }),
    formatWindSpeed: (kilometresPerHour) =>
      t('units.kilometresPerHour', { value: formatInteger(kilometresPerHour) }),
    formatRain: (millimetres) => t('units.millimetres', { value: formatTenths(millimetres) }),
    formatDistance: (metres) =>
      roundToTen(metres) < 1000
        ? t('units.metres', { value: formatInteger(roundToTen(metres)) })
        : t('units.kilometres', { value: formatTenths(metres / 1000) }),
  };
}
