import { defineStates, MAPLE_COURT } from './screen-state';

export const CSV_STATES = [
  ...defineStates('?sample=demo', {
    'building-menu': (app) => app.pressButtons(MAPLE_COURT, 'More actions'),
  }),
];
