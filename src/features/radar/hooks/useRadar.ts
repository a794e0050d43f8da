import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useNow } from '@/core/time/useNow';
import { useIsMotionReduced } from '@/shared/hooks/useIsMotionReduced';

import { type RadarFrame, radarFramesQuery } from '../queries';

const FRAME_DURATION_MS = 500;
const LATEST_FRAME_DURATION_MS = 1_500;
// IPMA's newest frame is typically 15 to 20 minutes old.
const MAX_LATEST_FRAME_AGE_MS = 40 * millisecondsInMinute;

export type Radar =
  | { status: 'hidden' | 'loading' | 'noRain' | 'noRecentFrame' }
  | { status: 'error'; retry: () => void }
  | { status: 'ready'; frame: RadarFrame; isPlaying: boolean; togglePlayback: () => void };

/** Loads and loops the radar frames, starting at the latest. Idle while another screen is shown. */
export function useRadar(isVisible: boolean): Radar {
  const isActive = useIsFocused() && isVisible;
  const { data, isFetching, isError, refetch } = useQuery({
    ...radarFramesQuery,
    enabled: isActive,
  });
  const now = useNow();
  const isMotionReduced = useIsMotionReduced();
  const [playbackOverride, setPlaybackOverride] = useState<boolean | null>(null);
  const [offsetFromLatest, setOffsetFromLatest] = useState(0);

  const frames = data ?? [];
  const lastIndex = frames.length - 1;
  const frame = frames[Math.max(lastIndex - offsetFromLatest, 0)];
  const isRecent = frames.some(({ time }) => now - time <= MAX_LATEST_FRAME_AGE_MS);
  const hasAnyRain = frames.some(({ hasRain }) => hasRain);
  const isPlaying = playbackOverride ?? !isMotionReduced;
  const isAnimating = isActive && isPlaying && isRecent && hasAnyRain;

  useEffect(() => {
    if (!isAnimating) {
      return;
    }
    const isLatest = offsetFromLatest === 0;
    const timeout = setTimeout(
      () => setOffsetFromLatest(isLatest ? lastIndex : offsetFromLatest - 1),
      isLatest ? LATEST_FRAME_DURATION_MS : FRAME_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [isAnimating, offsetFromLatest, lastIndex]);

  if (!isVisible) {
    return { status: 'hidden' };
  }
  if (frame && isRecent) {
    return hasAnyRain
      ? { status: 'ready', frame, isPlaying, togglePlayback: () => setPlaybackOverride(!isPlaying) }
      : { status: 'noRain' };
  }
  if (isFetching) {
    return { status: 'loading' };
  }
  return isError ? { status: 'error', retry: () => void refetch() } : { status: 'noRecentFrame' };
}
