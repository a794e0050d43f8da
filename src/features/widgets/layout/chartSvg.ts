import type { Schemas } from '@/core/api/types';
import type { Size } from '@/shared/geometry';
import { colors } from '@/shared/theme/tokens';

import { createSvg } from './graphicsSvg';

export const CHART_HOUR_COUNTS = { states: 12, rain: 12, dryChance: 24, forecast: 24 };

export type ChartType = keyof typeof CHART_HOUR_COUNTS;
export type Chart = { type: ChartType; series: Schemas['WidgetChart'] };

const BAR_GAP = 2;
const BASELINE_HEIGHT = 2;
const LINE_WIDTH = 2;

type Bar = { level: number; color: string };

function drawBars(bars: Bar[], { width, height }: Size, minHeight: number): string {
  const step = (width + BAR_GAP) / bars.length;
  return bars
    .map(({ level, color }, index) => {
      const barHeight = Math.max(minHeight, level * height);
      return `<rect x="${index * step}" y="${height - barHeight}" width="${step - BAR_GAP}" height="${barHeight}" rx="2" fill="${color}"/>`;
    })
    .join('');
}

function buildLinePath(levels: number[], { width, height }: Size): string {
  const step = (width + BAR_GAP) / levels.length;
  const points = levels.map((level, index) => {
    const y = LINE_WIDTH / 2 + (1 - level) * (height - LINE_WIDTH);
    // The line passes through the centre of each bar and extends to both edges.
    return `${index === 0 ? `M0 ${y}` : ''}L${index * step + (step - BAR_GAP) / 2} ${y}`;
  });
  return `${points.join('')}H${width}`;
}

export function drawChart({ type, series }: Chart, size: Size): string {
  const hourCount = CHART_HOUR_COUNTS[type];
  const rainBars = series.rainLevels
    .slice(0, hourCount)
    .map((level) => ({ level, color: colors.rain }));
  if (type === 'forecast') {
    const dryPath = buildLinePath(series.dryChances, size);
    return createSvg(
      size,
      `<path d="${dryPath}V${size.height}H0Z" fill="${colors.dry}" fill-opacity="0.18"/>`,
      `<path d="${dryPath}" fill="none" stroke="${colors.dry}" stroke-width="${LINE_WIDTH}" stroke-linejoin="round"/>`,
      drawBars(rainBars, size, 0),
      `<path d="${buildLinePath(series.rainChances, size)}" fill="none" stroke="${colors.rain}" stroke-width="1.5" stroke-dasharray="3 3"/>`,
    );
  }
  const stateBars = series.states.slice(0, hourCount).map((state, index) => ({
    level: type === 'states' ? 1 : (series.dryChances[index] ?? 0),
    color: colors[state],
  }));
  return createSvg(size, drawBars(type === 'rain' ? rainBars : stateBars, size, BASELINE_HEIGHT));
}
