import { getCondition } from '@/features/estimates/condition';
import {
  createEstimate,
  createEstimateWithoutForecast,
  createReportedEstimate,
  createSpot,
  NOW,
} from '@test/factories';

import { findNearestDry } from './nearestDry';

const origin = { lat: 38.7, lon: -9.2 };

function createSpots(nearEstimate, farEstimate) {
  return [
    { ...createSpot({ id: 'far', lat: 38.8 }), condition: getCondition(farEstimate, NOW) },
    { ...createSpot({ id: 'near', lat: 38.71 }), condition: getCondition(nearEstimate, NOW) },
  ];
}

test('returns the closer of two dry spots', () => {
  const spots = createSpots(createEstimate(), createEstimate());

  expect(findNearestDry(spots, origin, 0)).toMatchObject({ kind: 'dry', spot: { id: 'near' } });
});

test.each([
  ['is dry', ['dry']],
  ['dries first', ['damp', 'dry']],
])('skips a spot that %s but is reported closed', (_, states) => {
  const spots = createSpots(
    createReportedEstimate({ states, isReportedClosed: true }),
    createEstimate({ states }),
  );

  expect(findNearestDry(spots, origin, 0).spot.id).toBe('far');
});

test('skips a spot whose state is unknown', () => {
  const spots = createSpots(undefined, createEstimate());

  expect(findNearestDry(spots, origin, 0).spot.id).toBe('far');
});

test('returns the closer of two spots that dry at the same hour', () => {
  const estimate = createEstimate({ states: ['damp', 'dry'] });

  expect(findNearestDry(createSpots(estimate, estimate), origin, 0).spot.id).toBe('near');
});

test('ignores dry hours before hourOffset', () => {
  const spots = createSpots(
    createEstimate({ states: ['dry', 'dry', 'soaked'] }),
    createEstimate({ states: ['damp', 'damp', 'damp', 'dry'] }),
  );

  expect(findNearestDry(spots, origin, 2)).toMatchObject({
    kind: 'driesFirst',
    spot: { id: 'far' },
    dryAt: Date.parse('2027-07-10T13:00:00Z'),
  });
});

test('does not claim that no spot dries when there is no forecast', () => {
  const estimate = createEstimateWithoutForecast('damp');

  expect(findNearestDry(createSpots(estimate, estimate), origin, 0).kind).toBe('noForecast');
});
