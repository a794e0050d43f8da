import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Spot } from '@/core/api/types';
import { useLocationStore } from '@/core/storage/stores/locationStore';
import { enableLocation } from '@/features/location/position';
import type { Coordinate } from '@/shared/geography';

/** A start spot, or the user's position, which has no name. */
export type StartPoint = Coordinate & { nameShort?: string };

export type StartPrompt =
  | { kind: 'locationReason' }
  | { kind: 'spotPicker'; cause: 'off' | 'denied' | 'unavailable' | null };

type Step = StartPrompt | { kind: 'idle' } | { kind: 'position' } | { kind: 'spot'; spot: Spot };

export type StartPointRequest = {
  startPoint: StartPoint | null;
  prompt: StartPrompt | null;
  isLocating: boolean;
  requestStartPoint: () => void;
  locateUser: () => void;
  openSpotPicker: () => void;
  selectSpot: (spot: Spot) => void;
  clearRequest: () => void;
};

/** Obtains the point that "Nearest dry" measures from: the user's position, else a picked spot. */
export function useStartPoint(): StartPointRequest {
  const { preference, lastPosition } = useLocationStore();
  const [step, setStep] = useState<Step>({ kind: 'idle' });
  const positionRequest = useMutation({ mutationFn: enableLocation, gcTime: 0 });

  function locateUser() {
    positionRequest.mutate(undefined, {
      onSuccess: ({ status }) =>
        setStep(
          status === 'located' ? { kind: 'position' } : { kind: 'spotPicker', cause: status },
        ),
      onError: () => setStep({ kind: 'spotPicker', cause: 'unavailable' }),
    });
  }

  function requestStartPoint() {
    if (preference === 'on') {
      locateUser();
    } else {
      setStep(
        preference === 'off' ? { kind: 'spotPicker', cause: 'off' } : { kind: 'locationReason' },
      );
    }
  }

  function clearRequest() {
    positionRequest.reset();
    setStep({ kind: 'idle' });
  }

  // The position is read from the store, so turning location off also removes the result.
  const position = step.kind === 'position' ? lastPosition : null;
  return {
    startPoint: step.kind === 'spot' ? step.spot : position,
    prompt: step.kind === 'locationReason' || step.kind === 'spotPicker' ? step : null,
    isLocating: positionRequest.isPending,
    requestStartPoint,
    locateUser,
    openSpotPicker: () => setStep({ kind: 'spotPicker', cause: null }),
    selectSpot: (spot) => setStep({ kind: 'spot', spot }),
    clearRequest,
  };
}
