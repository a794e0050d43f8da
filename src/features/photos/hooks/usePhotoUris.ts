import { useQueries } from '@tanstack/react-query';

import { useAdapters } from '@/core/adapters/useAdapters';

/** The URI of each of `paths` in PhotoStorage; undefined until it is resolved. */
export function usePhotoUris(paths: string[]): (string | undefined)[] {
  const { photoStorage } = useAdapters();
  const results = useQueries({
    queries: paths.map((path) => ({
      queryKey: ['photoUris', path],
      queryFn: () => photoStorage.getPhotoUri(path),
      staleTime: 'static' as const,
    })),
  });
  return results.map((result) => result.data);
}
