import type { AppDriver } from '../app-driver';

/** One screen, sheet or dialog in one state. The screenshots and the accessibility tests visit each. */
export type ScreenState = {
  name: string;
  /** The query string with which the preview is launched. */
  query: string;
  enterState: (app: AppDriver) => Promise<unknown>;
};

export function defineStates(
  query: string,
  entryStepsByName: Record<string, ScreenState['enterState']>,
): ScreenState[] {
  return Object.entries(entryStepsByName).map(([name, enterState]) => ({ name, query, enterState }));
}

export const MAPLE_COURT = /^Maple Court/;
export const LONG_NAME = /^The Grand Residences/;
