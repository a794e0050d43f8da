import { API_URL } from './environment';

export async function fetchJson(path) {
  return (await fetch(`${API_URL}${path}`)).json();
}

/** The test server runs no worker, so after the hour changes the app shows that hour's state. */
function advanceEstimate(estimate) {
  const currentEntry = estimate?.hourly.findLast(({ hour }) => Date.parse(hour) <= Date.now());
  return currentEntry ? { ...estimate, state: currentEntry.state } : estimate;
}

/** The server's active spots, each with its `estimate`. */
export async function fetchSpots() {
  const [spots, estimates] = await Promise.all([fetchJson('/spots'), fetchJson('/estimates')]);
  return spots.map((spot) => ({
    ...spot,
    estimate: advanceEstimate(estimates.find((estimate) => estimate.spotId === spot.id)),
  }));
}

/** A spot that the model, and no report, puts in `state`. */
export async function findModeledSpot(state) {
  const spots = await fetchSpots();
  const spot = spots.find(
    ({ estimate }) => estimate.state === state && estimate.source === 'model',
  );
  if (!spot) {
    throw new Error(`The demo weather left no spot with the modelled state ${state}`);
  }
  return spot;
}
