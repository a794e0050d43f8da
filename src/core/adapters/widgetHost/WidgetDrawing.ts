import type { ImageDataUri } from '@/shared/dataUri';
import type { Size } from '@/shared/geometry';

/** In points, from the widget's top left corner in every writing direction. */
export type Frame = Size & { left: number; top: number };

export type WidgetFont = 'regular' | 'bold' | 'serif';

export type TextElement = {
  type: 'text';
  frame: Frame;
  text: string;
  lineCount: number;
  font: WidgetFont;
  fontSize: number;
  color: `#${string}`;
  textAlign: 'left' | 'right';
};

export type WidgetImage = { dataUri: ImageDataUri; aspectRatio: number };

export type WidgetElement =
  | TextElement
  | { type: 'svg'; frame: Frame; svg: string }
  | { type: 'image'; frame: Frame; image: WidgetImage };

/** A laid-out widget, which Android and the app's previews both paint. */
export type WidgetDrawing = Size & {
  cornerRadius: number;
  /** From back to front. */
  elements: WidgetElement[];
  accessibilityLabel: string;
  /** The link that a tap opens. */
  url: string;
  refreshButton: { frame: Frame; accessibilityLabel: string };
};
