// Renders the map's pins: each state in each size, with and without the report ring.
import { mkdirSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import type { SpotState } from '@/core/api/types';
import { STATE_ICON_PATHS } from '@/features/estimates/stateIconPaths';
import { PIN_DIAMETERS } from '@/features/map/pinSizes';
import { colors } from '@/shared/theme/tokens';

const OUTPUT_DIRECTORY = 'assets/pins';
const PIXEL_RATIOS = [1, 2, 3];
const OUTLINE_WIDTH = 1.5;
const RING_WIDTH = 2;

function writeImage(name: string, width: number, height: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  for (const pixelRatio of PIXEL_RATIOS) {
    const renderer = new Resvg(svg, {
      fitTo: { mode: 'zoom', value: pixelRatio },
      font: { loadSystemFonts: false },
    });
    const suffix = pixelRatio === 1 ? '' : `@${pixelRatio}x`;
    writeFileSync(`${OUTPUT_DIRECTORY}/${name}${suffix}.png`, renderer.render().asPng());
  }
}

function writeStatePin(name: string, state: SpotState, diameter: number, hasRing: boolean): void {
  const outlineRadius = diameter / 2 + OUTLINE_WIDTH;
  const radius = outlineRadius + (hasRing ? RING_WIDTH : 0);
  const content = `
    <g transform="translate(${radius} ${radius})">
      ${hasRing ? `<circle r="${radius}" fill="${colors.text}"/>` : ''}
      <circle r="${outlineRadius}" fill="${colors.background}"/>
      <circle r="${diameter / 2}" fill="${colors[state]}"/>
      <path d="${STATE_ICON_PATHS[state]}" transform="scale(${(0.6 * diameter) / 24}) translate(-12 -12)"
            fill="none" stroke="${colors.background}" stroke-width="3"
            stroke-linecap="round" stroke-linejoin="round"/>
    </g>`;
  writeImage(name, 2 * radius, 2 * radius, content);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const state of Object.keys(STATE_ICON_PATHS) as SpotState[]) {
  for (const [size, diameter] of Object.entries(PIN_DIAMETERS)) {
    writeStatePin(`${state}-${size}`, state, diameter, false);
    writeStatePin(`${state}-${size}-ring`, state, diameter, true);
  }
}
writeImage(
  'location',
  44,
  48,
  `<path d="M22 47C14 37 5 29 5 18a17 17 0 0 1 34 0c0 11-9 19-17 29Z" fill="${colors.accent}"
         stroke="${colors.background}" stroke-width="2" stroke-linejoin="round"/>
   <circle cx="22" cy="18" r="6" fill="${colors.background}"/>`,
);
