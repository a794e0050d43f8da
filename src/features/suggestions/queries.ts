import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as Crypto from 'expo-crypto';
import { useState } from 'react';

import { apiClient, unwrapResponse } from '@/core/api/client';
import type { Schemas, Suggestion } from '@/core/api/types';
import { getDeviceHash } from '@/core/storage/stores/deviceStore';

type SuggestionFields = Required<Omit<Schemas['SuggestionRequest'], 'id'>>;

/** Every attempt sends the same id, so a retry after a lost response creates no duplicate. */
export function useSendSuggestion(): UseMutationResult<Suggestion, Error, SuggestionFields> {
  const [id] = useState(() => Crypto.randomUUID());
  return useMutation({
    mutationFn: (fields) =>
      unwrapResponse(
        apiClient.POST('/suggestions', {
          params: { header: { 'X-Device-Hash': getDeviceHash() } },
          body: { ...fields, id },
        }),
      ),
  });
}
