import { AppProviders } from '@/core/AppProviders';
import { RootNavigator } from '@/features/navigation/components/RootNavigator';

export { RenderErrorScreen as ErrorBoundary } from '@/features/navigation/components/RenderErrorScreen';

// A screen opened by a link, widget or notification gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
