// The content that the tours show. Routes serve it, so that no tour writes to the shared database.
import { fetchSpots, findModeledSpot } from './api';
import { API_URL } from './environment';
import { GROUND_PHOTO_PATH } from './reports';

const HOUR_MS = 3_600_000;

function formatRelativeTime(hourOffset) {
  return new Date(Date.now() + hourOffset * HOUR_MS).toISOString();
}

function createReport(spot) {
  return {
    id: 'report',
    spotId: spot.id,
    state: 'puddles',
    tags: ['wetPatches', 'crowded'],
    note: 'Poças no fundo da bowl.',
    noteLang: 'pt',
    translatedNote: 'Puddles at the bottom of the bowl.',
    observedAt: formatRelativeTime(-3),
    createdAt: formatRelativeTime(-3),
    photos: [1, 2, -1].map((expiryHourOffset, id) => ({
      id: String(id),
      url: `/photos/${id}`,
      thumbnailUrl: `/photos/${id}/thumbnail`,
      expiresAt: formatRelativeTime(expiryHourOffset),
    })),
  };
}

function createSuggestion(spot) {
  return {
    id: 'suggestion',
    name: 'Ledges do Cais do Sodré',
    lat: spot.lat + 0.0003,
    lon: spot.lon,
    surface: 'mixed',
    covered: 'partial',
    note: 'Three waxed ledges.',
    status: 'pending',
    createdAt: formatRelativeTime(-50),
  };
}

/** One provider each is working, failing, overdue and unused. */
function createProviderStatuses() {
  const unused = { lastSuccessAt: null, lastErrorAt: null, lastErrorMessage: null };
  return [
    { ...unused, provider: 'stations', lastSuccessAt: formatRelativeTime(0) },
    {
      ...unused,
      provider: 'radar',
      lastErrorAt: formatRelativeTime(0),
      lastErrorMessage: 'Timeout',
    },
    { ...unused, provider: 'ensemble', lastSuccessAt: formatRelativeTime(-24) },
    { ...unused, provider: 'translation' },
  ];
}

export function routeJson(page, pathname, json) {
  return page.route(
    (url) => url.origin === API_URL && url.pathname === pathname,
    (route) => route.fulfill({ json }),
  );
}

/** Returns a spot that never dries, one without a forecast and one without an estimate. */
export async function routeEstimatesWithoutDryTime(page) {
  const [first, second, third] = await fetchSpots();
  const soaked = { state: 'soaked', dryAt: null, dryWindows: [] };
  const hourly = first.estimate.hourly.map((entry) => ({ ...entry, state: 'soaked' }));
  await routeJson(page, '/estimates', [
    { ...first.estimate, ...soaked, hourly },
    { ...second.estimate, ...soaked, hourly: [] },
  ]);
  await page.route(`${API_URL}/spots/*/reports*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  return [first, second, third];
}

/** Stores `language`, `fontScale` and a failed report, and returns the spot that has the reports. */
export async function installTourData(page, { language, fontScale }) {
  const spot = await findModeledSpot('damp');
  const report = createReport(spot);
  await routeJson(page, `/spots/${spot.id}/reports`, { items: [report], nextCursor: 'next' });
  await routeJson(page, '/admin/flagged-reports', [
    { ...report, spotName: spot.name, flagCount: 3 },
  ]);
  await routeJson(page, '/suggestions', createSuggestion(spot));
  await routeJson(page, '/admin/suggestions', [createSuggestion(spot)]);
  await routeJson(page, '/admin/providers', createProviderStatuses());
  await page.route(`${API_URL}/photos/**`, (route) => route.fulfill({ path: GROUND_PHOTO_PATH }));

  const failedReport = {
    id: 'failed',
    spotId: spot.id,
    spotName: spot.name,
    state: 'soaked',
    observedAt: Date.now() - HOUR_MS,
    failure: 'refused',
  };
  await page.addInitScript((items) => Object.assign(localStorage, items), {
    'enxuto.settings': JSON.stringify({ version: 1, state: { language } }),
    'enxuto.reportQueue': JSON.stringify({ version: 1, state: { queuedReports: [failedReport] } }),
    ...(fontScale && { fontScale }),
  });
  return spot;
}
