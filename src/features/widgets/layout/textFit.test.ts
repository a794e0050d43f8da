import { estimateTextWidth, fitText, wrapText } from './textFit';

const box = { font: 'regular', fontSize: 14, minFontSize: 12, width: 100 };

test.each([
  ['keeps the first candidate at full size', ['Dry by 15:00', '~15:00'], 'Dry by 15:00', 14],
  ['shrinks a candidate to its minimum', ['Dry by 10:00 PM', '~10 PM'], 'Dry by 10:00 PM', 13],
  ['then takes the next one', ['Dry ~3:00 AM tomorrow', '~3 AM tmrw'], '~3 AM tmrw', 14],
  ['shrinks the last one further', ['WWWWWWWWWWWW'], 'WWWWWWWWWWWW', 9],
])('fitText %s', (_, candidates, text, fontSize) => {
  expect(fitText(candidates, box)).toMatchObject({ text, fontSize });
});

test('fitText uses no more lines than the height allows', () => {
  const candidates = ['Skatepark de Monsanto', 'Monsanto'];

  expect(fitText(candidates, { ...box, maxLineCount: 3 }).lineCount).toBe(2);
  expect(fitText(candidates, { ...box, maxLineCount: 3, maxHeight: 20 }).text).toBe('Monsanto');
});

test('wrapText breaks Japanese between characters', () => {
  expect(wrapText('スポットを選択', 'regular', 20, 100)).toEqual(['スポットを', '選択']);
});

// The widths are Chromium's at 100 px, in Roboto and Noto Sans or in Fraunces.
test.each([
  ['Skatepark de Campolide', 'bold', 1098],
  ['Voraussichtlich trocken', 'regular', 1041],
  ['~3 AM tmrw', 'serif', 613],
  ['Pfützen · 15:00', 'serif', 747],
  ['Στεγνό έως τις 15:00', 'bold', 980],
  ['Высохнет к 15:00', 'bold', 830],
  ['يجف بحلول 15:00', 'bold', 778],
  ['कल सुबह तक सूखेगा', 'bold', 823],
  ['15:00までに乾く', 'bold', 758],
  ['내일 오전 3시', 'bold', 567],
  ['Rain possible', 'serif', 669],
  ['Sataa tällä tunnilla', 'serif', 942],
  ['Stays dry', 'serif', 466],
  ['Unknown', 'serif', 485],
])(
  'the estimate for "%s" in %s is within 30%% above the measured width',
  (text, font, measuredWidth) => {
    const ratio = estimateTextWidth(text, font, 100) / measuredWidth;

    expect(ratio).toBeGreaterThanOrEqual(1);
    expect(ratio).toBeLessThanOrEqual(1.3);
  },
);
