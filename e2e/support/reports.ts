import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { test as baseTest } from '@playwright/test';

import { fetchJson, findModeledSpot } from './api';
import { API_URL, DATABASE_NAME } from './environment';
import { adminSecret } from '../../dev/admin-secret.json';
import { getPythonPath, SERVER_DIRECTORY } from '../../scripts/virtualEnvironment';

export const UPLOAD_URL = `${API_URL}/reports`;
export const GROUND_PHOTO_PATH = path.join(__dirname, '../fixtures/ground.jpg');
export const PORTRAIT_PATH = path.join(__dirname, '../fixtures/rotated-geotagged-portrait.jpg');

// The face detector's stand-in runs on software WebGL in headless Chromium.
export const BLUR_TIMEOUT_MS = 80_000;

export async function fetchReports(spot, language = 'en') {
  return (await fetchJson(`/spots/${spot.id}/reports?lang=${language}`)).items;
}

async function deleteReports(spot) {
  for (const { id } of await fetchReports(spot)) {
    await fetch(`${API_URL}/admin/reports/${id}`, {
      method: 'DELETE',
      headers: { Authorization: `Bearer ${adminSecret}` },
    });
  }
}

/** Adds `spot`: one that the model puts in `modeledState`, with no reports before or after. */
export const test = baseTest.extend({
  modeledState: ['damp', { option: true }],
  spot: async ({ modeledState }, runTest) => {
    const spot = await findModeledSpot(modeledState);
    await deleteReports(spot);
    await runTest(spot);
    await deleteReports(spot);
  },
});

/** Stores a report from another device. */
export async function postReport(spot, { photoPath, ...overrides }) {
  const fields = { id: randomUUID(), spotId: spot.id, state: 'dry', ageSeconds: 0, noteLang: 'en' };
  const body = new FormData();
  for (const [name, value] of Object.entries({ ...fields, ...overrides })) {
    body.append(name, value);
  }
  if (photoPath) {
    body.append('photos', new Blob([readFileSync(photoPath)]));
  }
  const headers = { 'X-Device-Hash': randomUUID() };
  const response = await fetch(UPLOAD_URL, { method: 'POST', headers, body });
  if (!response.ok) {
    throw new Error(`POST /reports returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

export function ageReport(report, hourCount) {
  const commandArguments = ['-m', 'dev.age_report', DATABASE_NAME, report.id, String(hourCount)];
  execFileSync(getPythonPath(), commandArguments, { cwd: SERVER_DIRECTORY });
}

/** Returns an array that collects the report uploads of `pageOrContext`. */
export function recordUploads(pageOrContext) {
  const uploads = [];
  pageOrContext.on('request', (request) => {
    if (request.method() === 'POST' && request.url() === UPLOAD_URL) {
      uploads.push(request);
    }
  });
  return uploads;
}

/** Opens the report form from the spot page and selects Dry. */
export async function startDryReport(page, spot) {
  await page.goto(`/spot/${spot.id}`);
  await page.getByRole('button', { name: 'Report conditions' }).click();
  await page.getByRole('radio', { name: /^Dry/ }).click();
}

/** Picks `filePaths` from the library and waits for the review of the first one. */
export async function pickPhotos(page, filePaths) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await fileChooser).setFiles(filePaths);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor({ timeout: BLUR_TIMEOUT_MS });
}

export async function attachPhoto(page, filePath) {
  await pickPhotos(page, [filePath]);
  await page.getByRole('button', { name: 'Done' }).click();
}

export async function sendReport(page) {
  await page.getByRole('button', { name: 'Send report' }).click();
}
