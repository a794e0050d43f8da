import type { SpotState } from '@/core/api/types';
import { STATE_ICON_PATHS } from '@/features/estimates/stateIconPaths';
import type { Size } from '@/shared/geometry';
import { colors } from '@/shared/theme/tokens';

const ICON_SIZE = { width: 24, height: 24 };
// Lucide's icons (ISC licence) as path data, because an Android widget cannot render components.
const ICON_PATHS: Record<SpotState | 'refresh', string> = {
  ...STATE_ICON_PATHS,
  refresh:
    'M3 12a9 9 0 0 1 9-9 9.75 9.75 0 0 1 6.74 2.74L21 8M21 3v5h-5M21 12a9 9 0 0 1-9 9 9.75 9.75 0 0 1-6.74-2.74L3 16M8 16H3v5',
};

export function createSvg({ width, height }: Size, ...shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${shapes.join('')}</svg>`;
}

function drawIconPath(name: keyof typeof ICON_PATHS, color: string, strokeWidth: number): string {
  return `<path d="${ICON_PATHS[name]}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawIcon(name: keyof typeof ICON_PATHS, color: string): string {
  return createSvg(ICON_SIZE, drawIconPath(name, color, 2.25));
}

export function drawBadge(state: SpotState): string {
  return createSvg(
    ICON_SIZE,
    `<circle cx="12" cy="12" r="12" fill="${colors[state]}"/>`,
    `<g transform="translate(5 5) scale(0.583)">${drawIconPath(state, colors.background, 2.75)}</g>`,
  );
}

function drawFill({ width, height }: Size, fill: string): string {
  return `<rect width="${width}" height="${height}" fill="${fill}"/>`;
}

/** A vertical gradient of `color` through evenly spaced `opacities`. */
function drawGradient(size: Size, color: string, opacities: number[]): string {
  // Several previews can share one document, so gradients that differ need different ids.
  const id = `gradient${color.slice(1)}`;
  const stops = opacities.map(
    (opacity, index) =>
      `<stop offset="${index / (opacities.length - 1)}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return `<defs><linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">${stops.join('')}</linearGradient></defs>${drawFill(size, `url(#${id})`)}`;
}

export function drawBackground(size: Size, color: string, tintColor?: string): string {
  const tint = tintColor ? drawGradient(size, tintColor, [0.16, 0.05, 0]) : '';
  return createSvg(size, drawFill(size, color), tint);
}

/** Darkens a photo where text covers it. */
export function drawScrim(size: Size): string {
  return createSvg(size, drawGradient(size, colors.background, [0.75, 0.55, 0.25, 0.6, 0.85]));
}
