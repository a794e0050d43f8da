import { router } from 'expo-router';

export const stackScreenOptions = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, which cancels a drag on a chart or map.
  fullScreenGestureEnabled: false,
};

/** Goes back, or to the map when a link opened the current screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Unlike `router.push`, `router.navigate` adds one screen for a double tap. */
export function openSpot(spotId: string): void {
  router.navigate({ pathname: '/spot/[id]', params: { id: spotId } });
}
