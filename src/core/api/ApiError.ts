import type { Schemas } from './types';

/** `network_error` covers timeouts and responses that did not come from the API itself. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'network_error';

type Details = {
  status?: number;
  fields?: string[];
  retryAfterSeconds?: number;
  cause?: unknown;
};

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number | undefined;
  readonly fields: string[];
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string, details: Details = {}) {
    super(message, { cause: details.cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status;
    this.fields = details.fields ?? [];
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request can succeed when it is sent again. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'service_unavailable', 'internal_error');
}
