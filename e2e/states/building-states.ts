import { addMapleCourt } from '../setup-steps';
import { defineStates, LONG_NAME, MAPLE_COURT } from './screen-state';
import type { AppDriver } from '../app-driver';

async function sellMapleCourt(app: AppDriver) {
  await app.pressButtons(MAPLE_COURT, 'Edit building');
  await app.chooseOption('Sold');
  await app.submitForm({ 'Date sold': '2026-10-10' });
}

export const BUILDING_STATES = [
  ...defineStates('buildings/unknown-id', {
    'building-missing': (app) => app.getControl('Go back').waitFor(),
  }),
  ...defineStates('unknown-route', { 'unknown-route': async () => {} }),
  ...defineStates('', {
    'buildings-empty': (app) => app.getControl('Add building').waitFor(),
    'building-form-new': (app) => app.pressButtons('Add building'),
    async 'building-form-invalid'(app) {
      await app.pressControl('Add building');
      await app.fillFields({ 'Year built': '1850', 'Purchase price': '62,00' });
      await app.pressControl('Save');
    },
    async 'building-form-write-failure'(app) {
      await app.pressControl('Add building');
      await app.fillFields({ Name: 'Maple Court' });
      await app.injectFault('write');
      await app.pressControl('Save');
    },
    async 'building-form-discard'(app) {
      await app.pressControl('Add building');
      await app.fillFields({ Name: 'Maple Court' });
      await app.pressControl('Back');
    },
    'building-detail-new': addMapleCourt,
  }),
  ...defineStates('?sample=demo', {
    buildings: (app) => app.getControl(MAPLE_COURT).waitFor(),
    'building-detail': (app) => app.pressButtons(MAPLE_COURT),
    async 'buildings-sold'(app) {
      await sellMapleCourt(app);
      await app.pressControl('Back');
    },
    'building-detail-sold': sellMapleCourt,
    'building-form-edit': (app) => app.pressButtons(MAPLE_COURT, 'Edit building'),
    'building-delete': (app) => app.pressButtons(MAPLE_COURT, 'Edit building', 'Delete building'),
    async 'building-detail-loading'(app) {
      await app.getControl(MAPLE_COURT).waitFor();
      await app.injectFault('latency');
      await app.pressControl(MAPLE_COURT);
      await app.getControl('Loading', 'progressbar').waitFor();
    },
    async 'building-form-loading'(app) {
      await app.pressControl(MAPLE_COURT);
      await app.getControl('Edit building').waitFor();
      await app.injectFault('latency');
      await app.pressControl('Edit building');
      await app.getControl('Loading', 'progressbar').waitFor();
    },
    async 'building-detail-read-failure'(app) {
      await app.getControl(MAPLE_COURT).waitFor();
      await app.injectFault('read');
      await app.pressControl(MAPLE_COURT);
    },
  }),
  ...defineStates('?sample=extreme', {
    'buildings-extreme': (app) => app.getControl(LONG_NAME).waitFor(),
    'building-detail-extreme': (app) => app.pressButtons(LONG_NAME),
  }),
];
