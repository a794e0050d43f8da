import { ExpoRoot } from 'expo-router';

import type { Adapters } from '@/core/adapters/Adapters';
import { AdaptersContext } from '@/core/adapters/useAdapters';

const routeContext = require.context('./app', true, /\.tsx$/);

type Props = { adapters: Adapters };

export function App({ adapters }: Props) {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}
