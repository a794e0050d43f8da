import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

type Fiber = { type: unknown; memoizedProps: TextProps; return: Fiber | null };

// react-native-web sets dir="auto" on every TextInput and outermost Text.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

/** react-native-web passes no font-scaling prop to the DOM, so this reads React's fiber tree. */
function getTextProps(element: HTMLElement): TextProps {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber: Fiber | null = fiberEntry?.[1];
  while (fiber && fiber.type !== Text && fiber.type !== TextInput) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps ?? {};
}

function computeScaledStyle(element: HTMLElement, fontScale: number) {
  const { allowFontScaling = true, maxFontSizeMultiplier } = getTextProps(element);
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
  const { fontSize, lineHeight } = getComputedStyle(element);
  return {
    fontSize: `${parseFloat(fontSize) * scale}px`,
    lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
  };
}

/** Scales font sizes and line heights as a phone's font size setting does. Call it before rendering. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale });

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].filter(
      (element) => !scaledElements.has(element),
    );
    // All styles are read first, because a nested Text can inherit its parent's size.
    const styles = elements.map((element) => computeScaledStyle(element, fontScale));
    elements.forEach((element, index) => {
      Object.assign(element.style, styles[index]);
      scaledElements.add(element);
    });
  }).observe(document.body, { childList: true, subtree: true });
}
