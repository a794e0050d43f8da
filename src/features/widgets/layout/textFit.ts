import type { WidgetFont } from '@/core/adapters/widgetHost/WidgetDrawing';

// A background task cannot measure text. These are upper estimates in em for Android's Roboto and
// Noto fonts; the first matching pattern applies.
const CHARACTER_WIDTHS: [RegExp, number][] = [
  // Combining marks of Latin, Arabic and Devanagari, and direction marks
  [/[\u0300-\u036f\u064b-\u065f\u0900-\u0902\u093c\u0941-\u0948\u094d\u200b-\u200f]/, 0],
  // Devanagari vowel signs
  [/[\u093e-\u0940\u0949-\u094c]/, 0.3],
  [/[\u0900-\u097f]/, 0.72],
  [/[\u0600-\u06ff]/, 0.6],
  // Chinese, Japanese, Korean and emoji
  [/[\u2e80-\uffff]/, 1],
  [/[\s.,:'’·ijlıíì]/, 0.27],
  [/[-()frtI]/, 0.36],
  [/[mwMW%æœжмфшщыюЖМФШЩЮφψω]/, 0.87],
  [/[A-ZÀ-ÞΑ-ΩА-Я~]/, 0.68],
  [/[\u0370-\u04ff]/, 0.6],
];
const DEFAULT_CHARACTER_WIDTH = 0.57;
const FONT_WIDTH_FACTORS: Record<WidgetFont, number> = { regular: 1, bold: 1.02, serif: 1.16 };

export const LINE_HEIGHT_EM = 1.2;
// Android pads the first and last line to the font's tallest glyphs.
const FONT_PADDING_EM = 0.15;

// A line can break after a space, and around any Chinese or Japanese character.
const UNBREAKABLE_RUN = /[\u2e80-\u9fff] *|[^ \u2e80-\u9fff]+ */g;

export type TextBox = {
  font: WidgetFont;
  fontSize: number;
  /** Below this size, the next candidate is preferred. */
  minFontSize: number;
  width: number;
  maxLineCount?: number;
  maxHeight?: number;
};

type FittedText = { text: string; fontSize: number; lineCount: number; height: number };

const characterWidthCache: Record<string, number> = {};

function getCharacterWidth(character: string): number {
  characterWidthCache[character] ??=
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH;
  return characterWidthCache[character];
}

export function estimateTextWidth(text: string, font: WidgetFont, fontSize: number): number {
  const widthEm = Array.from(text, getCharacterWidth).reduce((sum, width) => sum + width, 0);
  return widthEm * FONT_WIDTH_FACTORS[font] * fontSize;
}

export function wrapText(
  text: string,
  font: WidgetFont,
  fontSize: number,
  width: number,
): string[] {
  const lines = [];
  let line = '';
  for (const run of text.match(UNBREAKABLE_RUN) ?? []) {
    if (line && estimateTextWidth((line + run).trimEnd(), font, fontSize) > width) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += run;
  }
  return [...lines, line];
}

function shrinkToFit(text: string, box: TextBox): FittedText | undefined {
  const { font, width, maxLineCount = 1, maxHeight = Infinity } = box;
  for (let fontSize = box.fontSize; fontSize >= box.minFontSize; fontSize--) {
    const lines = wrapText(text, font, fontSize, width);
    const height = fontSize * (lines.length * LINE_HEIGHT_EM + FONT_PADDING_EM);
    const isNarrowEnough = lines.every((line) => estimateTextWidth(line, font, fontSize) <= width);
    if (isNarrowEnough && lines.length <= maxLineCount && height <= maxHeight) {
      return { text, fontSize, lineCount: lines.length, height };
    }
  }
  return undefined;
}

/** Returns the first candidate that fits `box`, else the last one at whatever size fits. */
export function fitText(candidates: string[], box: TextBox): FittedText {
  for (const text of candidates) {
    const fittedText = shrinkToFit(text, box);
    if (fittedText) {
      return fittedText;
    }
  }
  const text = candidates.at(-1) ?? '';
  const smallestText = { text, fontSize: 2, lineCount: 1, height: 2 * LINE_HEIGHT_EM };
  return shrinkToFit(text, { ...box, minFontSize: smallestText.fontSize }) ?? smallestText;
}
