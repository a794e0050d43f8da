import { readFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { spotStateValues } from '@/core/api/generated/schema';

const SIZE = 40;

/** For each pixel, whether it is dark in greyscale. The five fill colours are all light. */
function readDarkPixelMask(imageName) {
  const png = readFileSync(`assets/pins/${imageName}@2x.png`, 'base64');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <image width="${SIZE}" height="${SIZE}" href="data:image/png;base64,${png}"/></svg>`;
  const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  return Array.from({ length: SIZE * SIZE }, (_, index) => {
    const [red, green, blue] = pixels.subarray(4 * index, 4 * index + 3);
    return 0.299 * red + 0.587 * green + 0.114 * blue < 80;
  });
}

const statePairs = spotStateValues.flatMap((state, index) =>
  spotStateValues.slice(index + 1).map((otherState) => [state, otherState]),
);

test.each(statePairs)(
  'the small %s and %s pins differ in shape in greyscale',
  (state, otherState) => {
    const mask = readDarkPixelMask(`${state}-small`);
    const otherMask = readDarkPixelMask(`${otherState}-small`);

    const differingPixels = mask.filter((isDark, index) => isDark !== otherMask[index]);

    expect(differingPixels.length).toBeGreaterThan(30);
  },
);
