import { router } from 'expo-router';

/** A deep link can open a screen that has no predecessor. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/buildings');
}

/** Closes a form and the detail screen under it, whose entity the form has deleted. */
export function navigateBackPastDetail(): void {
  navigateBack();
  navigateBack();
}
