// targets/widgets/SpotWidgetView.swift arranges the same rows for iOS.
import type {
  Frame,
  TextElement,
  WidgetElement,
  WidgetFont,
} from '@/core/adapters/widgetHost/WidgetDrawing';
import type { WidgetStyle } from '@/core/adapters/widgetHost/widgetTypes';
import type { Size } from '@/shared/geometry';
import { colors } from '@/shared/theme/tokens';

import { drawChart } from './chartSvg';
import { drawBackground, drawBadge, drawIcon, drawScrim } from './graphicsSvg';
import { fitText, type TextBox } from './textFit';
import type { WidgetContent } from '../content';
import type { TextCandidates } from '../labels';

export type LayoutOptions = {
  style: WidgetStyle;
  isRightToLeft: boolean;
  usesSerifHeadline: boolean;
};

/** A row's elements are positioned relative to the row's top. */
type Row = { height: number; elements: WidgetElement[] };

type TextStyle = Omit<TextBox, 'width'>;

const STYLE_METRICS = {
  small: { paddingY: 11, headlineSizes: [21, 30], maxHeadlineHeight: 40.6, headlineLineCount: 2 },
  medium: { paddingY: 11, headlineSizes: [19, 30], maxHeadlineHeight: 40.6, headlineLineCount: 1 },
  lockScreen: { paddingY: 6, headlineSizes: [16, 16], maxHeadlineHeight: 22, headlineLineCount: 2 },
} as const;

const PADDING_X = 13;
const GAP = 6;
const REFRESH_ICON_SIZE = 14;
const STATE_STRIP_HEIGHT = 5;
const CHART_MARGIN = 3;
const MIN_CHART_ROW_HEIGHT = 18;
const MIN_HEADLINE_SIZE = 13;

const NAME_STYLE: TextStyle = { font: 'bold', fontSize: 13, minFontSize: 11, maxLineCount: 3 };
const DETAIL_STYLE: TextStyle = { font: 'regular', fontSize: 13, minFontSize: 11 };
const FOOTER_STYLE: TextStyle = { font: 'regular', fontSize: 11, minFontSize: 10 };
const TICK_STYLE: TextStyle = { font: 'regular', fontSize: 10, minFontSize: 10 };

const EMPTY_ROW: Row = { height: 0, elements: [] };

function sumHeights(rows: Row[]): number {
  return rows.reduce((sum, row) => sum + row.height, 0);
}

function layOutText(
  candidates: TextCandidates | undefined,
  box: TextBox,
  color: TextElement['color'],
  left = PADDING_X,
): Row {
  if (!candidates) {
    return EMPTY_ROW;
  }
  const { height, ...fittedText } = fitText(candidates, box);
  const frame = { left, top: 0, width: box.width, height };
  return {
    height,
    elements: [{ type: 'text', frame, ...fittedText, font: box.font, color, textAlign: 'left' }],
  };
}

function addSvg(row: Row, svg: string, frame: Frame): Row {
  return { ...row, elements: [...row.elements, { type: 'svg', svg, frame }] };
}

function layOutHeader(content: WidgetContent, width: number, maxHeight: number): Row {
  const nameBox = { ...NAME_STYLE, width: width - REFRESH_ICON_SIZE - GAP, maxHeight };
  return addSvg(
    layOutText(content.name, nameBox, colors.text),
    drawIcon('refresh', content.image ? colors.text : colors.secondaryText),
    {
      left: PADDING_X + width - REFRESH_ICON_SIZE,
      top: 1,
      width: REFRESH_ICON_SIZE,
      height: REFRESH_ICON_SIZE,
    },
  );
}

function layOutHeadline(content: WidgetContent, width: number, options: LayoutOptions): Row {
  const { headlineSizes, maxHeadlineHeight, headlineLineCount } = STYLE_METRICS[options.style];
  const isLockScreen = options.style === 'lockScreen';
  const fontSize = headlineSizes[content.isHeadlineLarge ? 1 : 0];
  const badgeSize = Math.min(fontSize, 26);
  const indent = content.badge ? badgeSize + GAP : 0;
  const font: WidgetFont = options.usesSerifHeadline && !isLockScreen ? 'serif' : 'bold';
  const box = {
    font,
    fontSize,
    minFontSize: MIN_HEADLINE_SIZE,
    width: width - indent,
    maxLineCount: headlineLineCount,
    maxHeight: maxHeadlineHeight,
  };
  const textRow = layOutText(content.headline, box, colors.text, PADDING_X + indent);
  if (!content.badge) {
    return textRow;
  }
  const height = Math.max(textRow.height, badgeSize);
  return addSvg(
    { height, elements: offsetElements(textRow.elements, (height - textRow.height) / 2) },
    isLockScreen ? drawIcon(content.badge, colors.text) : drawBadge(content.badge),
    { left: PADDING_X, top: (height - badgeSize) / 2, width: badgeSize, height: badgeSize },
  );
}

function layOutChart({ chart }: WidgetContent, width: number, availableHeight: number): Row {
  if (!chart) {
    return EMPTY_ROW;
  }
  const height = chart.type === 'states' ? STATE_STRIP_HEIGHT : availableHeight - 2 * CHART_MARGIN;
  const frame = { left: PADDING_X, top: CHART_MARGIN, width, height: Math.floor(height) };
  return addSvg(
    { height: height + 2 * CHART_MARGIN, elements: [] },
    drawChart(chart, frame),
    frame,
  );
}

function layOutTicks({ ticks = [] }: WidgetContent, width: number): Row {
  const box = { ...TICK_STYLE, width: width / ticks.length };
  const rows = ticks.map((tick, index) =>
    layOutText(tick, box, colors.secondaryText, PADDING_X + index * box.width),
  );
  return {
    height: Math.max(0, ...rows.map((row) => row.height)),
    elements: rows.flatMap((row) => row.elements),
  };
}

function layOutBackground(
  { image, tint }: WidgetContent,
  size: Size,
  style: WidgetStyle,
): WidgetElement[] {
  const frame = { left: 0, top: 0, ...size };
  if (image) {
    return [
      { type: 'image', frame, image },
      { type: 'svg', frame, svg: drawScrim(size) },
    ];
  }
  const color = style === 'lockScreen' ? colors.raised : colors.card;
  return [{ type: 'svg', frame, svg: drawBackground(size, color, tint && colors[tint]) }];
}

function offsetElements(elements: WidgetElement[], offsetY: number): WidgetElement[] {
  return elements.map((element) => ({
    ...element,
    frame: { ...element.frame, top: element.frame.top + offsetY },
  }));
}

function mirrorRow({ height, elements }: Row, widgetWidth: number): Row {
  return {
    height,
    elements: elements.map((element) => {
      const { left, width } = element.frame;
      const frame = { ...element.frame, left: widgetWidth - left - width };
      return element.type === 'text'
        ? { ...element, frame, textAlign: 'right' }
        : { ...element, frame };
    }),
  };
}

/** Puts the name at the top and the other rows at the bottom; a chart fills the space between. */
export function layOutElements(
  content: WidgetContent,
  size: Size,
  options: LayoutOptions,
): WidgetElement[] {
  const { paddingY } = STYLE_METRICS[options.style];
  const width = size.width - 2 * PADDING_X;
  const footerColor = content.image ? colors.text : colors.secondaryText;
  const caption = layOutText(content.caption, { ...DETAIL_STYLE, width }, colors.secondaryText);
  const headline = layOutHeadline(content, width, options);
  const detail = layOutText(content.detail, { ...DETAIL_STYLE, width }, colors.text);
  const ticks = layOutTicks(content, width);
  const footer = layOutText(content.footer, { ...FOOTER_STYLE, width }, footerColor);

  // The name gets only the height that is left, so a long one never displaces the answer.
  const freeHeight =
    size.height - 2 * paddingY - sumHeights([caption, headline, detail, ticks, footer]);
  const minChartHeight = layOutChart(content, width, MIN_CHART_ROW_HEIGHT).height;
  const header = layOutHeader(content, width, freeHeight - minChartHeight);
  const chart = layOutChart(content, width, freeHeight - header.height);
  const spacer = { height: freeHeight - header.height - chart.height, elements: [] };

  const body = [spacer, caption, headline, detail, chart, ticks];
  // Under the ticks, the footer would read as part of the axis.
  const orderedRows = content.ticks ? [header, footer, ...body] : [header, ...body, footer];
  // Time runs from left to right in every language, so the ticks keep their order.
  const rows = orderedRows.map((row) =>
    options.isRightToLeft && row !== ticks ? mirrorRow(row, size.width) : row,
  );
  return [
    ...layOutBackground(content, size, options.style),
    ...rows.flatMap((row, index) =>
      offsetElements(row.elements, paddingY + sumHeights(rows.slice(0, index))),
    ),
  ];
}
