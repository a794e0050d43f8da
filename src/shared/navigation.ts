import { router } from 'expo-router';

/** Goes back, or to the map when a link opened the current screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function openSpot(spotId: string): void {
  router.push({ pathname: '/spot/[id]', params: { id: spotId } });
}
