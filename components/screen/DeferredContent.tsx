import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children`, which usually start below the viewport, after the rest of the screen is displayed. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isScreenDisplayed = useDeferredValue(true, false);
  return isScreenDisplayed && children;
}
