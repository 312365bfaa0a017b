import type { EntityForm } from './use-entity-form';

const DOUBLE_TAP_INTERVAL_MS = 700;

// Module state, because the two presses of a double tap reach different instances of a form.
let lastPressTime = -Infinity;

/**
 * Calls `onPress` unless this is the second press of a double tap. It guards a button that saves and then
 * replaces the form with a prefilled one, which that press would save too.
 */
export function ignoreDoubleTap<Input>({ methods }: EntityForm<Input>, onPress: () => void): void {
  const intervalMs = Date.now() - lastPressTime;
  lastPressTime = Date.now();
  const isDirty = Object.keys(methods.getValues()).some((name) => methods.getFieldState(name).isDirty);
  if (isDirty || intervalMs >= DOUBLE_TAP_INTERVAL_MS) onPress();
}
