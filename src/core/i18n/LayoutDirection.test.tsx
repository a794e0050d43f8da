import { fireEvent, screen } from 'expo-router/testing-library';

import { setSystemLocale } from '@test/device';
import { createEstimate, createTestLocalizer } from '@test/factories';
import { renderApp } from '@test/renderApp';

const { t } = createTestLocalizer({ language: 'ar' });

function renderInArabic(url) {
  setSystemLocale({ languageTags: ['ar-EG'] });
  const estimate = createEstimate({ states: ['damp', 'damp', 'damp', 'damp', 'dry'] });
  return renderApp(url, { routes: { 'GET /estimates': [estimate] } });
}

test.each([
  ['العربية', 'en-GB', 'rtl'],
  ['English', 'ar-EG', 'ltr'],
])('choosing %s on a phone set to %s lays out %s', async (name, languageTag, direction) => {
  setSystemLocale({ languageTags: [languageTag] });
  await renderApp('/settings/language');

  fireEvent.press(screen.getByRole('radio', { name }));

  expect(screen.getByTestId('layout-root')).toHaveStyle({ direction });
});

test('an Arabic dry time keeps its hours before its minutes', async () => {
  await renderInArabic('/spot/monsanto');

  expect(screen.getByText('يجف بحلول 15:00')).toBeOnTheScreen();
});

test('in Arabic, a touch near the right edge of a chart selects an early hour', async () => {
  await renderInArabic('/spot/monsanto');
  const chart = screen.getByRole('img', { name: /%/ });

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 276 } } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 251 } });

  expect(screen.getByText(/^13:00 · /)).toBeOnTheScreen();
});

test('in Arabic, coordinates align right and keep their left-to-right order', async () => {
  await renderInArabic('/suggest');

  expect(screen.getByLabelText(t('suggestions.position'))).toHaveStyle({
    direction: 'ltr',
    textAlign: 'right',
  });
});
