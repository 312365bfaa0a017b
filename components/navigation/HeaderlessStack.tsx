import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

const SCREEN_OPTIONS = { headerShown: false };

/** A native stack whose screens draw their own top bar with `ScreenFrame`. */
export function HeaderlessStack(): ReactElement {
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}
