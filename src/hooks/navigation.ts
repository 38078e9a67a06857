import { router } from 'expo-router';

/** Returns to the previous screen, or to home when a link or a file opened this one first. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
