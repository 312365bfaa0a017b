import { useFormState } from 'react-hook-form';

import type { EntityForm } from './use-entity-form';

const DOUBLE_TAP_INTERVAL_MS = 700;

// Module state, because the two presses of a double tap reach different instances of a form.
let lastPressTime = -Infinity;

/** Returns the milliseconds since the previous press. */
function recordPress(): number {
  const previousPressTime = lastPressTime;
  lastPressTime = performance.now();
  return lastPressTime - previousPressTime;
}

/**
 * Guards a button that saves and then replaces the form with a prefilled one, which the second press of a
 * double tap would save too. The returned function calls `onPress` unless this is such a press.
 */
export function useDoubleTapGuard<Input>(form: EntityForm<Input>): (onPress: () => void) => void {
  const { isDirty } = useFormState({ control: form.methods.control });
  return (onPress) => {
    const isDoubleTap = recordPress() < DOUBLE_TAP_INTERVAL_MS && !isDirty;
    if (!isDoubleTap) onPress();
  };
}
