import { render, screen } from '@testing-library/react-native';

import { LocalizerContext } from '@/core/i18n/useLocalizer';
import { createTestLocalizer } from '@test/factories';

import { Overline } from './Overline';

function renderOverline(language, text) {
  render(
    <LocalizerContext value={createTestLocalizer({ language })}>
      <Overline>{text}</Overline>
    </LocalizerContext>,
  );
}

test.each([
  ['en', 'Units', 'UNITS'],
  ['tr', 'Birimler', 'BİRİMLER'],
  ['el', 'Μονάδες', 'ΜΟΝΑΔΕΣ'],
])('in %s, "%s" becomes "%s"', (language, text, expectedText) => {
  renderOverline(language, text);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['ar', 'hi'])('%s has no letter spacing', (language) => {
  renderOverline(language, 'IPMA');

  expect(screen.getByText('IPMA')).not.toHaveStyle({ letterSpacing: 0.8 });
});

test.each(['ar', 'hi'])('%s has a taller line', (language) => {
  renderOverline(language, 'IPMA');

  expect(screen.getByText('IPMA')).toHaveStyle({ lineHeight: 18 });
});

test("screen readers get the app's language", () => {
  renderOverline('pt', 'Geral');

  expect(screen.getByText('GERAL')).toHaveProp('accessibilityLanguage', 'pt');
});
