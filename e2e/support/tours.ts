// Every screen, sheet and main state. A tour visits several, because a page load is slow.
import { API_URL } from './environment';
import { GROUND_PHOTO_PATH, BLUR_TIMEOUT_MS } from './reports';
import { routeEstimatesWithoutDryTime, routeJson } from './tourData';
import { adminSecret } from '../../dev/admin-secret.json';

async function visitMap({ page, spot, getControl, getText, pressControl, visitState, visitSheet }) {
  await page.goto('/');
  await visitState('map', page.getByRole('slider'));
  await page.getByRole('button', { name: /^Skatepark de Monsanto/ }).dispatchEvent('click');
  await visitSheet('overlapping spots');
  await pressControl('radar.show');
  await visitState('radar', getText('radar.heavyRain'));
  await pressControl('radar.hide');
  await pressControl('map.nearestDry');
  await visitState('location prompt', page.getByRole('dialog'));
  await pressControl('location.useLocation');
  await visitState('start spot picker', getText('location.denied'));
  await page.getByRole('searchbox').fill(spot.name);
  await page.getByRole('dialog').getByText(spot.name, { exact: true }).click();
  await visitState('nearest dry', getControl('common.close'));

  await pressControl('map.suggestSpot');
  await pressControl('suggestions.send');
  await visitState('suggestion form with errors', getText('forms.checkFields'));
  await page.getByRole('textbox').nth(1).fill('Ledges');
  await pressControl('common.close');
  await visitSheet('unsaved changes');
  await pressControl('suggestions.send');
  await visitState('suggestion sent', getText('suggestions.sentMessage'));
  await page.evaluate('emitTestMessage()');
  await visitState('message banner', getControl('common.close'));
}

async function visitSpots({
  page,
  spot,
  t,
  getControl,
  getText,
  pressControl,
  visitState,
  visitSheet,
  navigateBack,
}) {
  const widgetPreview = page.getByRole('img', { name: spot.name }).last();
  await page.goto('/favourites');
  await visitState('no favourites', page.getByRole('radiogroup'));
  await pressControl('tabs.spots', 'tab');
  await visitState('spot list', getText('spots.stripLegend'));
  await page.getByRole('searchbox').fill('zzz');
  await visitState('no search results', getText('spots.noMatchMessage'));
  await page.getByRole('searchbox').fill(spot.name);
  await page.getByRole('button', { name: `${spot.name},` }).click();
  await visitState('spot', getControl('reports.flag'));
  await page.getByLabel(t('photos.position', { number: 1, total: 2 })).click();
  await visitSheet('photo viewer');
  await pressControl('reports.flag');
  await visitSheet('flag a report');
  await pressControl('common.discard');
  await visitSheet('discard a report');

  await pressControl('alerts.create');
  await pressControl('favourites.add');
  await pressControl('widgets.pin');
  await pressControl('widgets.kinds.everything', 'radio');
  await visitState('widgets', widgetPreview);
  await pressControl('widgets.nextSpot');
  await visitSheet('widget spot picker');
  await navigateBack();
  await page.context().setOffline(true);
  await visitState('spot with an alert, offline', getText('common.offline'));
  await navigateBack();
  await pressControl('tabs.favourites', 'tab');
  await visitState('favourites and alerts, offline', widgetPreview);
  await pressControl('tabs.map', 'tab');
  await visitState('map, offline', page.getByRole('slider'));
}

async function visitReportForm({ page, spot, getControl, getText, pressControl, visitState }) {
  await page.goto(`/spot/${spot.id}/report`);
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl('photos.library');
  await (await fileChooser).setFiles(GROUND_PHOTO_PATH);
  await getControl('photos.remove').waitFor({ timeout: BLUR_TIMEOUT_MS });
  await visitState('photo review', getControl('photos.done'));
  await pressControl('photos.done');
  await pressControl('reports.send');
  await visitState('report form with an error', getText('reports.stateRequired'));
}

async function visitSettings({
  page,
  getControl,
  getText,
  pressControl,
  visitState,
  visitSheet,
  navigateBack,
}) {
  await page.goto('/settings');
  await page.getByRole('switch').click();
  await visitState('settings, location denied', getText('location.denied'));
  for (const titleKey of ['settings.language', 'privacy.title', 'credits.title']) {
    await pressControl(titleKey);
    await visitState(titleKey, getControl('common.back'));
    await navigateBack();
  }
  await pressControl('settings.clearData');
  await visitSheet('clear local data');

  await pressControl('admin.tools');
  await pressControl('admin.unlock');
  await visitState('unlock with an error', getText('forms.required'));
  await page.getByRole('textbox').fill(adminSecret);
  await pressControl('admin.unlock');
  await visitState('curator', getText('admin.providers.health.failing'));
  await pressControl('admin.providers.health.failing');
  await visitState('data sources', getText('admin.providers.overdueDetail'));
  await navigateBack();

  await pressControl('admin.suggestions.title');
  await visitState('suggestion queue', getControl('admin.suggestions.reject'));
  await pressControl('admin.suggestions.reject');
  await visitSheet('reject a suggestion');
  await pressControl('admin.suggestions.approve');
  await visitState('approve a suggestion', getControl('admin.spots.publish'));
  await navigateBack('common.close');
  await navigateBack();

  await pressControl('admin.reports.title');
  await visitState('flagged reports', getControl('admin.reports.dismiss'));
  await pressControl('admin.reports.delete');
  await visitSheet('delete a report');
  await navigateBack();

  await pressControl('admin.spots.all');
  await visitState('all spots', getText('spots.surfaces.concrete'));
  await pressControl('admin.spots.add');
  await visitState('add a spot', getControl('admin.spots.publish'));
  await navigateBack('common.close');
  await page.getByRole('searchbox').fill('Monsanto');
  await page.getByRole('button', { name: 'Skatepark de Monsanto' }).click();
  await visitState('edit a spot', getControl('admin.spots.save'));
}

async function visitFallbacks({ page, getText, pressControl, visitState }) {
  const tabKeys = ['tabs.spots', 'tabs.map'];
  async function visitTabs(stateName, readyLocator) {
    for (const tabKey of tabKeys) {
      await pressControl(tabKey, 'tab');
      await visitState(`${tabKey}, ${stateName}`, readyLocator);
    }
  }

  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(`${API_URL}/spots`, (route) =>
    failure.then(() => route.fulfill({ status: 400 })),
  );
  await page.goto('/unknown');
  await visitState('unknown link', getText('common.notFoundMessage'));
  await pressControl('common.openMap');
  await visitTabs('loading', page.getByRole('progressbar'));
  failRequests();
  await visitTabs('load error', getText('common.loadErrorMessage'));
  await routeJson(page, '/spots', []);
  await pressControl('common.retry');
  await visitTabs('empty', getText('spots.emptyMessage'));
}

async function visitSpotFallbacks({ page, getText, pressControl, visitState, navigateBack }) {
  const spots = await routeEstimatesWithoutDryTime(page);
  await page.goto('/spot/removed');
  await visitState('removed spot', getText('spots.removedMessage'));
  await pressControl('spots.showAll');
  for (const { name } of spots) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('button', { name: `${name},` }).click();
    await visitState(name, getText('reports.empty'));
    await navigateBack();
  }
}

export const TOURS = {
  'map and suggestion screens': visitMap,
  'spot, favourite and widget screens': visitSpots,
  'report screens': visitReportForm,
  'settings and curator screens': visitSettings,
  'loading, error and empty states': visitFallbacks,
  'spots without a dry time': visitSpotFallbacks,
};
