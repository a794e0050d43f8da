import * as v from 'valibot';

import { createTestLocalizer } from '@test/factories';

import { createSuggestionSchema } from './suggestionForm';

function parseValues(overrides) {
  return v.safeParse(createSuggestionSchema(createTestLocalizer().t), {
    position: '38.7, -9.1',
    name: 'Ledges',
    surface: 'concrete',
    covered: 'no',
    note: '',
    ...overrides,
  });
}

test.each([
  ['3 characters', 'Bar'],
  ['60 emoji', '🛹'.repeat(60)],
  ['60 letters with combining accents', 'a\u0301'.repeat(60)],
])('accepts a name of %s', (_description, name) => {
  expect(parseValues({ name }).success).toBe(true);
});

test.each([
  ['name', 'Use at least 3 characters.', '  ab  '],
  ['name', 'Use at most 60 characters.', 'a'.repeat(61)],
  ['note', 'Use at most 280 characters.', 'a'.repeat(281)],
  ['position', 'Type two numbers, like 38.72230, -9.13930', 'Belém'],
  ['position', 'That’s outside the Lisbon area that our weather data covers.', '41.15, -8.61'],
])('refuses a %s with "%s"', (fieldName, expectedMessage, value) => {
  expect(parseValues({ [fieldName]: value }).issues).toMatchObject([
    { path: [{ key: fieldName }], message: expectedMessage },
  ]);
});

test('collapses the whitespace in a name', () => {
  expect(parseValues({ name: ' Cais \n do  Sodré ' }).output.name).toBe('Cais do Sodré');
});

test('converts a blank note to null', () => {
  expect(parseValues({ note: ' \n' }).output.note).toBeNull();
});
