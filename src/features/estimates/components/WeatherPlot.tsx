import { millisecondsInHour } from 'date-fns/constants';
import { Path, Polyline, Rect } from 'react-native-svg';

import type { HourlyForecast } from '@/core/api/types';
import type { Coordinate } from '@/shared/geography';
import { colors } from '@/shared/theme/tokens';

import { isNight } from '../daylight';
import { getY, type Scale, WEATHER_PLOT_HEIGHT, type WeatherScales } from '../weatherScales';

const BAR_GAP = 1.2;
const MIN_BAR_HEIGHT = 1;

type Props = {
  hourly: HourlyForecast[];
  scales: WeatherScales;
  hourWidth: number;
  position: Coordinate;
};

/** The SVG elements of the weather chart: night bands, two lines and the rain bars. */
export function WeatherPlot({ hourly, scales, hourWidth, position }: Props) {
  const nightPath = hourly
    .map((entry, index) =>
      isNight(Date.parse(entry.hour) + millisecondsInHour / 2, position)
        ? `M${index * hourWidth} 0h${hourWidth}V${WEATHER_PLOT_HEIGHT}h${-hourWidth}z`
        : '',
    )
    .join('');

  function renderLine(variable: 'tempC' | 'windKmh', scale: Scale, color: string) {
    const points = hourly.map(
      (entry, index) => `${(index + 0.5) * hourWidth},${getY(scale, entry[variable])}`,
    );
    return (
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }

  return (
    <>
      <Path d={nightPath} fill={colors.background} opacity={0.75} />
      {renderLine('tempC', scales.temperature, colors.text)}
      {renderLine('windKmh', scales.wind, colors.wind)}
      {hourly.map((entry, index) => {
        const y = Math.min(getY(scales.rain, entry.rainMm), scales.rain.bottom - MIN_BAR_HEIGHT);
        return (
          <Rect
            key={entry.hour}
            x={index * hourWidth + BAR_GAP / 2}
            y={y}
            width={hourWidth - BAR_GAP}
            height={scales.rain.bottom - y}
            rx={1}
            fill={colors.rain}
          />
        );
      })}
    </>
  );
}
