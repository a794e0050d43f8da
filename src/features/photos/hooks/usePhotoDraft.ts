import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAdapters } from '@/core/adapters/useAdapters';

import { createPhotoDraftStore, type PhotoDraft } from '../photoDraft';
import type { BlurredPhoto } from '../photoPipeline';

/** A photo draft that lasts as long as the calling component. */
export function usePhotoDraft(initialPhotos: BlurredPhoto[] = []): PhotoDraft {
  const adapters = useAdapters();
  const [store] = useState(() => createPhotoDraftStore(adapters, initialPhotos));

  useEffect(() => () => void store.getState().releaseFiles(), [store]);

  return useStore(store);
}
