import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

import { RuleViolationError } from '@/lib/domain/rule-violation';

const ERROR_TOAST_DURATION_MS = 6000;

export function showSuccessToast(message: string): void {
  toast.success(message);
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
