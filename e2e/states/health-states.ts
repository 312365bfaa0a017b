import type { AppDriver } from '../app-driver';
import { addMapleCourt } from '../setup-steps';
import { defineStates, LONG_NAME, MAPLE_COURT } from './screen-state';

const HEALTH_CHECK = /^Health check/;
const FORECAST = 'See all of the repair forecast';
const ATTENTION = /need attention/;

export const HEALTH_STATES = [
  ...defineStates('buildings/attention', {
    'attention-empty': (app) => app.getControl('Back to Buildings').waitFor(),
  }),
  ...defineStates('', {
    async 'health-empty'(app) {
      await addMapleCourt(app);
      await app.pressControl(HEALTH_CHECK);
    },
    async 'trends-no-units'(app) {
      await addMapleCourt(app);
      await app.pressControl('Trends');
    },
    async 'trends-all-zeros'(app) {
      await openVacantTrends(app);
    },
    async 'trends-one-point'(app) {
      await openVacantTrends(app);
      await app.chooseOption('All');
    },
  }),
  ...defineStates('?sample=demo', {
    'equipment-list': (app) => app.pressButtons(MAPLE_COURT, 'See all equipment'),
    'equipment-detail': (app) => app.pressButtons(MAPLE_COURT, /^Water pump · Overdue/),
    'equipment-form-new': (app) => app.pressButtons(MAPLE_COURT, 'Add equipment', 'Fire extinguisher'),
    'equipment-form-edit': (app) => app.pressButtons(MAPLE_COURT, /^Water pump · Overdue/, 'Edit equipment'),
    health: (app) => app.pressButtons(MAPLE_COURT, HEALTH_CHECK),
    'record-form-replacement': (app) => app.pressButtons(MAPLE_COURT, HEALTH_CHECK, /^Roof paint/),
    forecast: (app) => app.pressButtons(MAPLE_COURT, HEALTH_CHECK, FORECAST),
    async 'forecast-30-years'(app) {
      await app.pressButtons(MAPLE_COURT, HEALTH_CHECK, FORECAST);
      await app.chooseOption('30 years');
    },
    attention: (app) => app.pressButtons(ATTENTION),
    'attention-mark-done': (app) => app.pressButtons(ATTENTION, /^Mark done/),
    trends: (app) => app.pressButtons(MAPLE_COURT, 'Trends'),
  }),
  ...defineStates('?sample=extreme', {
    'health-extreme': (app) => app.pressButtons(LONG_NAME, HEALTH_CHECK),
    async 'trends-30-years'(app) {
      await app.pressButtons(LONG_NAME, 'Trends');
      await app.chooseOption('All');
    },
  }),
];

async function openVacantTrends(app: AppDriver) {
  await addMapleCourt(app, ['101']);
  await app.pressControl('Trends');
}
