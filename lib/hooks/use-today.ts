import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/lib/services/services-context';
import { toIsoDate } from '@/lib/utils/dates';
import { createRequiredContext } from '@/lib/utils/required-context';
import type { IsoDate } from '@/types/common';

export const [TodayContext, useToday] = createRequiredContext<IsoDate>('TodayContext');

// Polling also detects a change of time zone or clock, which a timeout set for midnight would miss.
const CLOCK_POLL_INTERVAL_MS = 10_000;

/** Reads the value of `TodayContext` from the clock, periodically and on each app state change. */
export function useClockDate(): IsoDate {
  const { getCurrentTime } = useServices();
  return useSyncExternalStore(subscribeToClock, () => toIsoDate(getCurrentTime()));
}

function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}
