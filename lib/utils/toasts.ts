import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

import { RuleViolationError } from '@/lib/domain/rule-violation';

const ERROR_TOAST_DURATION_MS = 6000;
// Mounting a toast would delay the closing of a form and the update of the screen under it.
const SUCCESS_TOAST_DELAY_MS = 300;

export function showSuccessToast(message: string): void {
  setTimeout(() => toast.success(message), SUCCESS_TOAST_DELAY_MS);
  announceOnIos(message);
}

export function showErrorToast(message: string): void {
  toast.error(message, { duration: ERROR_TOAST_DURATION_MS, important: true });
  announceOnIos(message);
}

export function reportWriteError(error: unknown): void {
  showErrorToast(error instanceof RuleViolationError ? error.userMessage : "Couldn't save; try again");
}

// A toast is a live region, which only Android announces.
function announceOnIos(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
