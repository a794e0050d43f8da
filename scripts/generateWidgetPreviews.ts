// Renders the images of Android's widget picker from the real layouts. Install Roboto first.
import { mkdirSync, writeFileSync } from 'node:fs';

import { Resvg, type ResvgRenderOptions } from '@resvg/resvg-js';

import type {
  TextElement,
  WidgetDrawing,
  WidgetElement,
} from '@/core/adapters/widgetHost/WidgetDrawing';
import { getProviderName, WIDGET_TYPES } from '@/core/adapters/widgetHost/widgetTypes';
import type { Localizer } from '@/core/i18n/localizer';
import { createTimeFormatters } from '@/core/i18n/timeFormatters';
import { createTranslator } from '@/core/i18n/translator';
import { createUnitFormatters } from '@/core/i18n/unitFormatters';
import type { WidgetData } from '@/features/widgets/content';
import { drawWidget } from '@/features/widgets/layout/drawWidget';
import { createSvg } from '@/features/widgets/layout/graphicsSvg';
import { LINE_HEIGHT_EM, wrapText } from '@/features/widgets/layout/textFit';

import { createTimeLabel, sampleWidgetCondition } from '../dev/sampleWidgetCondition';

const OUTPUT_DIRECTORY = 'assets/widget-previews';
const FONT_PATH = require.resolve('@expo-google-fonts/fraunces/700Bold/Fraunces_700Bold.ttf');
const SIZES = {
  small: { width: 160, height: 160 },
  medium: { width: 336, height: 160 },
  lockScreen: { width: 160, height: 74 },
};

const RAMP_ILLUSTRATION = createSvg(
  { width: 200, height: 100 },
  '<path d="M0 0h200v100H0z" fill="#8FB8D8"/>',
  '<path d="M0 52q30-16 62-4t70-6 68 2v56H0z" fill="#557A5A"/>',
  '<path d="M0 34h58q2 34 36 34h14q32 0 34-28h58v60H0z" fill="#C9C5BB"/>',
  '<path d="M0 34h58M142 40h58" stroke="#F5C518" stroke-width="2"/>',
);

function renderPng(svg: string): Buffer {
  const options = {
    fitTo: { mode: 'zoom', value: 2 },
    font: { fontFiles: [FONT_PATH] },
  } satisfies ResvgRenderOptions;
  return new Resvg(svg, options).render().asPng();
}

function paintText({ text, frame, font, fontSize, color }: TextElement): string {
  const style = `font-family="${font === 'serif' ? 'Fraunces' : 'Roboto'}" font-weight="${font === 'regular' ? 400 : 700}"`;
  return wrapText(text, font, fontSize, frame.width)
    .map((line, index) => {
      const baseline = fontSize * (1 + index * LINE_HEIGHT_EM);
      return `<text y="${baseline}" font-size="${fontSize}" fill="${color}" ${style}>${line}</text>`;
    })
    .join('');
}

function paintElement(element: WidgetElement): string {
  const size = `width="${element.frame.width}" height="${element.frame.height}"`;
  switch (element.type) {
    case 'text':
      return paintText(element);
    case 'svg':
      return `<image ${size} href="data:image/svg+xml;base64,${btoa(element.svg)}"/>`;
    case 'image':
      return `<image ${size} href="${element.image.dataUri}" preserveAspectRatio="xMidYMid slice"/>`;
  }
}

function paintDrawing(drawing: WidgetDrawing): string {
  const { width, height, cornerRadius, elements } = drawing;
  const groups = elements.map(
    (element) =>
      `<g transform="translate(${element.frame.left} ${element.frame.top})">${paintElement(element)}</g>`,
  );
  return createSvg(
    drawing,
    `<clipPath id="corners"><rect width="${width}" height="${height}" rx="${cornerRadius}"/></clipPath>`,
    `<g clip-path="url(#corners)">${groups.join('')}</g>`,
  );
}

// `createLocalizer` imports native modules, which Node cannot load.
const t = createTranslator('en');
const localizer: Localizer = {
  language: 'en',
  unitSystem: 'metric',
  uses24HourClock: true,
  isRightToLeft: false,
  t,
  ...createTimeFormatters('en', true, t),
  ...createUnitFormatters('en', 'metric', t),
};

const condition = {
  ...sampleWidgetCondition,
  hasPhoto: true,
  photoCaption: createTimeLabel('photoAt', 'today', '10:40'),
};
const data: WidgetData = {
  spotId: 'sample',
  isOffline: false,
  hiddenReportIds: [],
  snapshot: {
    timeline: {
      name: 'Skatepark de Monsanto',
      nameShort: 'Monsanto',
      photo: null,
      entries: [{ startsAt: 0, condition }],
    },
    image: { dataUri: `data:image/svg+xml;base64,${btoa(RAMP_ILLUSTRATION)}`, aspectRatio: 2 },
  },
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const type of WIDGET_TYPES) {
  const drawing = drawWidget({ ...type, ...SIZES[type.style] }, data, 0, localizer);
  writeFileSync(
    `${OUTPUT_DIRECTORY}/${getProviderName(type)}.png`,
    renderPng(paintDrawing(drawing)),
  );
}
