import { addMapleCourt } from '../setup-steps';
import { defineStates, LONG_NAME, MAPLE_COURT } from './screen-state';

export const UNIT_STATES = [
  ...defineStates('', {
    async 'units-empty'(app) {
      await addMapleCourt(app);
      await app.pressControl('See all units');
    },
    async 'unit-batch'(app) {
      await addMapleCourt(app);
      await app.pressButtons('More actions', 'Add several units');
      await app.fillFields({ Floors: '2', 'Units per floor': '5', 'Standard rent': '60000' });
      await app.pressControl('Unit 104', 'checkbox');
    },
  }),
  ...defineStates('?sample=demo', {
    units: (app) => app.pressButtons(MAPLE_COURT, 'See all units'),
    'unit-form-new': (app) => app.pressButtons(MAPLE_COURT, 'Add unit'),
    'unit-delete': (app) => app.pressButtons(MAPLE_COURT, /^Unit 101/, 'Edit unit', 'Delete unit'),
    'unit-occupied': (app) => app.pressButtons(MAPLE_COURT, /^Unit 101/),
    'unit-vacant': (app) => app.pressButtons(MAPLE_COURT, /^Unit 103/),
    'unit-leaving': (app) => app.pressButtons(MAPLE_COURT, /^Unit 202/),
    'unit-reserved': (app) => app.pressButtons(/^Sakura Heights/, /^Unit 203/),
    'move-in': (app) => app.pressButtons(/^Riverside House/, /^Unit 302/, 'Move-in'),
    'move-in-overlap': (app) => app.pressButtons(MAPLE_COURT, /^Unit 101/, 'Move-in', 'Save'),
    'move-in-edit': (app) => app.pressButtons(MAPLE_COURT, /^Unit 101/, /– now/),
    'move-out': (app) => app.pressButtons(MAPLE_COURT, /^Unit 101/, 'Move-out'),
    'rent-change': (app) => app.pressButtons(MAPLE_COURT, /^Unit 101/, 'Change rent'),
  }),
  ...defineStates('?sample=extreme', {
    'units-extreme': (app) => app.pressButtons(LONG_NAME, 'See all units'),
    'unit-extreme': (app) => app.pressButtons(LONG_NAME, /^Unit 102/),
  }),
];
