/**
 * Describes each text of the top screen that is clipped, ellipsised, outside its container, on top
 * of another text or broken within a word. It runs in the page, so it can use nothing outside itself.
 */
export function findLayoutFaults() {
  const TOLERANCE_PX = 1;
  const MIN_SCROLL_VIEW_HEIGHT = 120;
  const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;

  function isScrollable(element, axis) {
    return ['auto', 'scroll'].includes(getComputedStyle(element)[`overflow${axis}`]);
  }

  /** `element` and its ancestors inside the nearest view that scrolls along `axis`. */
  function listContainers(element, axis) {
    if (!element || isScrollable(element, axis)) {
      return [];
    }
    const ancestors = listContainers(element.parentElement, axis);
    const hasBox = element.clientWidth > 0 && element.clientHeight > 0;
    return hasBox ? [element, ...ancestors] : ancestors;
  }

  /** The width of the glyphs and the height of the line boxes. */
  function measureText(element) {
    const wordBoxes = listMatches(element, /\S+/g).flatMap(({ boxes }) => boxes);
    const { top, bottom } = element.getBoundingClientRect();
    const left = Math.min(...wordBoxes.map((box) => box.left));
    return { top, bottom, left, right: Math.max(...wordBoxes.map((box) => box.right)) };
  }

  function listMatches(node, pattern) {
    if (node.nodeType !== Node.TEXT_NODE) {
      return [...node.childNodes].flatMap((child) => listMatches(child, pattern));
    }
    return [...node.data.matchAll(pattern)].map(({ 0: text, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      return { text, boxes: [...range.getClientRects()] };
    });
  }

  function overflowsContainer({ element, box }, axis, [start, end]) {
    return listContainers(element, axis).some((container) => {
      const bounds = container.getBoundingClientRect();
      return Math.max(bounds[start] - box[start], box[end] - bounds[end]) > TOLERANCE_PX;
    });
  }

  function isTruncated(element) {
    const lineTolerance = parseFloat(getComputedStyle(element).fontSize) / 2;
    return element.scrollHeight - element.clientHeight > lineTolerance;
  }

  /** Scroll content passes under other text, and a view with a shadow floats above it. */
  function findLayer(element) {
    const containers = listContainers(element, 'Y');
    return (
      containers.find((container) => getComputedStyle(container).boxShadow !== 'none') ??
      containers.at(-1)
    );
  }

  function overlapsText(first, second) {
    const [a, b] = [first.box, second.box];
    return (
      first.layer === second.layer &&
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE_PX &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > TOLERANCE_PX
    );
  }

  function listBrokenWords(element) {
    // Chinese, Japanese and Korean lines can break between any two characters.
    const wordPattern = /[[\p{L}\p{M}\d:]--[\p{scx=Hani}\p{scx=Hira}\p{scx=Kana}\p{scx=Hang}]]+/gv;
    return listMatches(element, wordPattern).filter(
      ({ boxes }) => boxes.at(-1).top - boxes[0].top > boxes[0].height / 2,
    );
  }

  function isPlaceholderClipped(input) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { font });
    const contentWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return context.measureText(input.placeholder).width > contentWidth;
  }

  function isScrollViewTooShort(view) {
    return (
      view.clientHeight < MIN_SCROLL_VIEW_HEIGHT &&
      view.scrollHeight > view.clientHeight + TOLERANCE_PX &&
      isScrollable(view, 'Y')
    );
  }

  function findVisibleElements(selector) {
    return [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest('[aria-hidden="true"]'),
    );
  }

  // react-native-web sets dir="auto" on every TextInput and outermost Text.
  const texts = findVisibleElements('[dir="auto"]:not(input, textarea, :empty)').map((element) => ({
    element,
    box: measureText(element),
    layer: findLayer(element),
  }));

  return [
    ...texts.flatMap((text, index) =>
      [
        overflowsContainer(text, 'X', ['left', 'right']) && 'too wide',
        overflowsContainer(text, 'Y', ['top', 'bottom']) && 'too tall',
        isTruncated(text.element) && 'truncated',
        texts.slice(0, index).some((other) => overlapsText(text, other)) && 'overlapping',
      ]
        .filter(Boolean)
        .map((fault) => `${fault}: ${text.element.textContent}`),
    ),
    ...texts.flatMap(({ element }) =>
      listBrokenWords(element).map(({ text }) => `broken word: ${text}`),
    ),
    ...findVisibleElements('input[placeholder]')
      .filter(isPlaceholderClipped)
      .map((input) => `clipped placeholder: ${input.placeholder}`),
    ...findVisibleElements('div')
      .filter(isScrollViewTooShort)
      .map(
        (view) => `scroll view only ${view.clientHeight} px high: ${view.textContent.slice(0, 40)}`,
      ),
  ];
}
