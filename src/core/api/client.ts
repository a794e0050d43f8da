import createClient from 'openapi-fetch';

import { API_URL } from '@/core/config/apiUrl';

import { ApiError } from './ApiError';
import type { paths } from './generated/schema';
import type { Schemas } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

/** On Android, expo/fetch never settles a body read whose connection fails or is aborted. */
function rejectBodyReadsOnAbort(response: Response, signal: AbortSignal): Response {
  function wrapBodyRead<Body>(readBody: () => Promise<Body>): () => Promise<Body> {
    return () =>
      new Promise((resolve, reject) => {
        const rejectRead = () => reject(new Error('Reading the response body was aborted'));
        if (signal.aborted) {
          rejectRead();
        }
        signal.addEventListener('abort', rejectRead);
        readBody.call(response).then(resolve, reject);
      });
  }

  return Object.assign(response, {
    arrayBuffer: wrapBodyRead(response.arrayBuffer),
    json: wrapBodyRead(response.json),
    text: wrapBodyRead(response.text),
  });
}

/** Pass the result as a request's `fetch` option to override the default timeout. */
export function createTimeoutFetch(timeoutMs: number): (request: Request) => Promise<Response> {
  return async (request) => {
    const signal = AbortSignal.timeout(timeoutMs);
    return rejectBodyReadsOnAbort(await fetch(request, { signal }), signal);
  };
}

export const apiClient = createClient<paths>({
  baseUrl: API_URL,
  fetch: createTimeoutFetch(DEFAULT_TIMEOUT_MS),
});

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'fields' in body;
}

/** Returns the body of an `apiClient` request, or throws an ApiError. */
export async function unwrapResponse<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw new ApiError('network_error', `Request failed: ${String(cause)}`, { cause });
  });
  if (response.ok) {
    return data as Data;
  }
  const { status, headers } = response;
  if (!isErrorResponse(error)) {
    throw new ApiError('network_error', `Status ${status} without an API error body`, { status });
  }
  throw new ApiError(error.code, error.message, {
    status,
    fields: error.fields,
    retryAfterSeconds: Number(headers.get('Retry-After')) || undefined,
  });
}
