// Renders the app icon, Android's adaptive layers and the splash image: a wheel with a droplet hub.
import { mkdirSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { colors } from '@/shared/theme/tokens';

const OUTPUT_DIRECTORY = 'assets/icons';
const DROPLET_PATH = 'M0-36C9-21 24-9 24 8A24 24 0 0 1-24 8C-24-9-9-21 0-36Z';

type IconOptions = { color: string; background?: string; wheelFraction: number };

function writeIcon(fileName: string, { color, background, wheelFraction }: IconOptions): void {
  const halfSize = 100 / wheelFraction;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
         viewBox="${-halfSize} ${-halfSize} ${2 * halfSize} ${2 * halfSize}">
      <mask id="wheel">
        <circle r="100" fill="white"/>
        <circle r="54" fill="black"/>
        <path d="M-74.4-19.9A77 77 0 0 1-19.9-74.4M74.4 19.9A77 77 0 0 1 19.9 74.4"
              fill="none" stroke="black" stroke-width="8" stroke-linecap="round"/>
        <path d="${DROPLET_PATH}" fill="white"/>
      </mask>
      <circle r="100" fill="${color}" mask="url(#wheel)"/>
    </svg>`;
  const renderer = new Resvg(svg, { background, font: { loadSystemFonts: false } });
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, renderer.render().asPng());
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeIcon('icon.png', { color: colors.accent, background: colors.background, wheelFraction: 0.72 });
writeIcon('splash.png', { color: colors.accent, wheelFraction: 0.9 });
// Android masks adaptive layers to their central 61%.
writeIcon('adaptive-foreground.png', { color: colors.accent, wheelFraction: 0.5 });
writeIcon('adaptive-monochrome.png', { color: 'white', wheelFraction: 0.5 });
writeIcon('notification.png', { color: 'white', wheelFraction: 0.92 });
