import { router } from 'expo-router';

/** Back, or to Today when a deep link left nothing behind this screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
