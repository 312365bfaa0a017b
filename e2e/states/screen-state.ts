import type { AppDriver } from '../app-driver';

/** One screen, sheet or dialog in one state. The screenshots and the accessibility tests visit each. */
export type ScreenState = {
  name: string;
  /** The query string with which the preview is launched. */
  query: string;
  enter: (app: AppDriver) => Promise<unknown>;
};

export function defineStates(
  query: string,
  enterByName: Record<string, ScreenState['enter']>,
): ScreenState[] {
  return Object.entries(enterByName).map(([name, enter]) => ({ name, query, enter }));
}

export const MAPLE_COURT = /^Maple Court/;
export const LONG_NAME = /^The Grand Residences/;
