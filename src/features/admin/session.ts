import { useQuery } from '@tanstack/react-query';

import type { SecretStorage } from '@/core/adapters/secretStorage/SecretStorage';
import { useAdapters } from '@/core/adapters/useAdapters';
import { ApiError, hasErrorCode } from '@/core/api/ApiError';
import { apiClient, unwrapResponse } from '@/core/api/client';
import { queryClient } from '@/core/api/queryClient';

/** `revoked` is locked because the server refused the saved secret. */
type AdminSessionStatus = 'locked' | 'revoked' | 'unlocked';

type AuthorizationHeaders = { Authorization: string };

type AdminRequest<Data> = (
  headers: AuthorizationHeaders,
) => Parameters<typeof unwrapResponse<Data>>[0];

/** The first element of the key of every query that holds admin data. */
export const ADMIN_QUERY_SCOPE = 'admin';

const SECRET_STORAGE_KEY = 'enxuto.adminSecret';
const SESSION_QUERY_KEY = ['adminSession'];

// The server accepts no other ADMIN_SECRET, because a phone cannot send it in a header.
const VISIBLE_ASCII_PATTERN = /^[!-~]+$/;

function createHeaders(secret: string): AuthorizationHeaders {
  return { Authorization: `Bearer ${secret}` };
}

/** Undefined while the secret storage is read. The secret itself never enters the query cache. */
export function useAdminSessionStatus(): AdminSessionStatus | undefined {
  const { secretStorage } = useAdapters();
  const { data: status, isError } = useQuery<AdminSessionStatus>({
    queryKey: SESSION_QUERY_KEY,
    queryFn: async () =>
      (await secretStorage.readSecret(SECRET_STORAGE_KEY)) === null ? 'locked' : 'unlocked',
    staleTime: Infinity,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
  return isError ? 'locked' : status;
}

/** Saves `secret` if the server accepts it. Otherwise throws and saves nothing. */
export async function unlockAdmin(secretStorage: SecretStorage, secret: string): Promise<void> {
  if (!VISIBLE_ASCII_PATTERN.test(secret)) {
    throw new ApiError('unauthorized', 'secret must consist of visible ASCII characters');
  }
  await unwrapResponse(apiClient.GET('/admin/session', { headers: createHeaders(secret) }));
  await secretStorage.writeSecret(SECRET_STORAGE_KEY, secret);
  queryClient.setQueryData<AdminSessionStatus>(SESSION_QUERY_KEY, 'unlocked');
}

/** Erases the secret and drops all admin data from the query cache. */
export async function lockAdmin(
  secretStorage: SecretStorage,
  status: Exclude<AdminSessionStatus, 'unlocked'> = 'locked',
): Promise<void> {
  await secretStorage.deleteSecret(SECRET_STORAGE_KEY);
  queryClient.setQueryData<AdminSessionStatus>(SESSION_QUERY_KEY, status);
  queryClient.removeQueries({ queryKey: [ADMIN_QUERY_SCOPE] });
}

/** Calls `sendRequest` with the saved secret and returns the body. A 401 locks the admin screens. */
export async function sendAdminRequest<Data>(
  secretStorage: SecretStorage,
  sendRequest: AdminRequest<Data>,
): Promise<Data> {
  const secret = await secretStorage.readSecret(SECRET_STORAGE_KEY);
  if (secret === null) {
    throw new ApiError('unauthorized', 'The secret storage holds no admin secret');
  }
  try {
    return await unwrapResponse(sendRequest(createHeaders(secret)));
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized')) {
      await lockAdmin(secretStorage, 'revoked');
    }
    throw error;
  }
}
