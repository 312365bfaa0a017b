import type { AppDriver } from '../app-driver';
import { addMapleCourt } from '../setup-steps';
import { defineStates, MAPLE_COURT } from './screen-state';

async function openRecords(app: AppDriver, ...buttonNames: (string | RegExp)[]) {
  await app.openTab('Records');
  await app.pressButtons(...buttonNames);
}

async function searchRecords(app: AppDriver, searchQuery: string) {
  await openRecords(app);
  await app.fillFields({ 'Search records': searchQuery });
}

export const EVENT_STATES = [
  ...defineStates('', {
    'records-empty': (app) => openRecords(app),
    async 'record-no-units'(app) {
      await addMapleCourt(app);
      await app.pressControl('Add record');
      await app.chooseOption('Move-out');
    },
    async 'summary-empty'(app) {
      await addMapleCourt(app);
      await app.pressButtons('More actions', 'Yearly summary');
    },
  }),
  ...defineStates('?sample=demo', {
    records: (app) => openRecords(app),
    'records-search': (app) => searchRecords(app, 'pump'),
    'records-no-matches': (app) => searchRecords(app, 'swimming pool'),
    'records-type-filter': (app) => openRecords(app, /^Type:/),
    async 'records-date-range'(app) {
      await openRecords(app, /^Dates:/);
      await app.chooseOption('Choose dates…');
    },
    summary: (app) => openRecords(app, 'More actions', 'Yearly summary'),
    'summary-current-year': (app) => openRecords(app, 'More actions', 'Yearly summary', 'Next year'),
    'summary-records': (app) => openRecords(app, 'More actions', 'Yearly summary', /^Repairs/),
    'record-form-new': (app) => openRecords(app, 'Add record'),
    'record-form-edit': (app) => openRecords(app, /^Pump pressure switch/),
    'record-form-invalid': (app) => openRecords(app, 'Add record', 'Save'),
    'record-delete': (app) => openRecords(app, /^Pump pressure switch/, 'Delete record'),
    async 'records-loading'(app) {
      await app.getControl(MAPLE_COURT).waitFor();
      await app.injectFault('latency');
      await openRecords(app);
      await app.getControl('Loading', 'progressbar').waitFor();
    },
    'record-date-picker': (app) => openRecords(app, 'Add record', 'Open calendar: Date'),
    async 'record-unit-picker'(app) {
      await openRecords(app, 'Add record');
      await app.chooseOption('Move-in');
      await app.chooseOption(/^Riverside House/);
    },
  }),
  ...defineStates('?sample=extreme', {
    'records-extreme': (app) => openRecords(app),
    'summary-extreme': (app) => openRecords(app, 'More actions', 'Yearly summary'),
  }),
];
