import type { WidgetDrawing, WidgetElement } from '@/core/adapters/widgetHost/WidgetDrawing';
import type { WidgetStyle, WidgetType } from '@/core/adapters/widgetHost/widgetTypes';
import type { Localizer } from '@/core/i18n/localizer';
import type { Size } from '@/shared/geometry';
import { hasHeadlineFont, isRightToLeftLanguage, type Language } from '@/shared/locales';
import { MIN_TOUCH_SIZE, radii } from '@/shared/theme/tokens';

import { layOutElements, type LayoutOptions } from './layOutElements';
import { buildWidgetContent, type WidgetData } from '../content';
import { createLabelFormatter } from '../labels';

/** The least room that each style's layout needs. It is scaled to the widget's real size. */
export const BASE_SIZES: Record<WidgetStyle, Size> = {
  small: { width: 150, height: 150 },
  medium: { width: 280, height: 150 },
  lockScreen: { width: 150, height: 70 },
};

const MAX_SCALE = 2;
const HOME_SCREEN_CORNER_RADIUS = 22;

export function getScriptOptions(language: Language): Omit<LayoutOptions, 'style'> {
  return {
    isRightToLeft: isRightToLeftLanguage(language),
    usesSerifHeadline: hasHeadlineFont(language),
  };
}

function scaleElement(element: WidgetElement, scale: number): WidgetElement {
  const { left, top, width, height } = element.frame;
  const frame = {
    left: left * scale,
    top: top * scale,
    width: width * scale,
    height: height * scale,
  };
  return element.type === 'text'
    ? { ...element, frame, fontSize: element.fontSize * scale }
    : { ...element, frame };
}

export function drawWidget(
  widget: WidgetType & Size,
  data: WidgetData,
  now: number,
  localizer: Localizer,
): WidgetDrawing {
  const { style } = widget;
  const baseSize = BASE_SIZES[style];
  // Android reports a size of zero until the launcher has placed the widget.
  const { width, height } = widget.width > 0 && widget.height > 0 ? widget : baseSize;
  const scale = Math.min(width / baseSize.width, height / baseSize.height, MAX_SCALE);
  const options = { style, ...getScriptOptions(localizer.language) };
  const content = buildWidgetContent(widget, data, now, createLabelFormatter(localizer));
  const { name, caption, headline, detail, footer, url } = content;
  const layoutSize = { width: width / scale, height: height / scale };

  return {
    width,
    height,
    cornerRadius: style === 'lockScreen' ? radii.card : HOME_SCREEN_CORNER_RADIUS,
    elements: layOutElements(content, layoutSize, options).map((element) =>
      scaleElement(element, scale),
    ),
    accessibilityLabel: [name, caption, headline, detail, footer]
      .flatMap((candidates) => candidates?.[0] ?? [])
      .join(', '),
    url,
    refreshButton: {
      frame: {
        left: options.isRightToLeft ? 0 : width - MIN_TOUCH_SIZE,
        top: 0,
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
      },
      accessibilityLabel: localizer.t('widgets.labels.refresh'),
    },
  };
}
