import {
  createErrorResponse,
  createPendingPromise,
  failWithNetworkError,
  installFakeApi,
} from '@test/fakeApi';

import { apiClient, unwrapResponse } from './client';

function requestSpots(handleRequest) {
  installFakeApi({ 'GET /spots': handleRequest });
  return unwrapResponse(apiClient.GET('/spots'));
}

test('an API error keeps its code and Retry-After', async () => {
  const response = createErrorResponse(429, 'rate_limited', { headers: { 'Retry-After': '60' } });

  await expect(requestSpots(() => response)).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 60,
  });
});

test.each([
  ['a failed connection', failWithNetworkError],
  ["a proxy's error page", () => new Response('Bad Gateway', { status: 502 })],
  ["a captive portal's login page", () => new Response('<html>')],
])('%s is a network error', async (_, handleRequest) => {
  await expect(requestSpots(handleRequest)).rejects.toMatchObject({ code: 'network_error' });
});

test('a timeout during a body that never finishes is a network error', async () => {
  const timeoutController = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeoutController.signal);
  const response = Object.assign(Response.json([]), { text: createPendingPromise });
  const request = requestSpots(() => response);
  await jest.advanceTimersByTimeAsync(0);

  timeoutController.abort();

  await expect(request).rejects.toMatchObject({ code: 'network_error' });
});
