import type { AppDriver } from '../app-driver';
import { createSampleBackup } from '../backup-files';
import { defineStates } from './screen-state';

const FILE_NAME = 'munafuda-2026-12-20.json';

async function pickBackup(app: AppDriver, text: string) {
  await app.pressControl('Settings');
  await app.pickFile('Import from a file', FILE_NAME, text);
  await app.getControl(/^(Replace data|Close)$/).waitFor();
}

export const SETTINGS_STATES = [
  ...defineStates('?fault=read', { 'database-failure': async () => {} }),
  ...defineStates('', {
    settings: (app) => app.pressButtons('Settings'),
    'settings-currency': (app) => app.pressButtons('Settings', /^Currency display/),
    'settings-due-soon': (app) => app.pressButtons('Settings', /^Due-soon window/),
    async 'settings-due-soon-invalid'(app) {
      await app.pressButtons('Settings', /^Due-soon window/);
      await app.fillFields({ 'Days of notice': '400' });
      await app.pressControl('Save');
    },
    'settings-about': (app) => app.pressButtons('Settings', /^About Munafuda/),
    async 'backup-restore'(app) {
      await app.pickFile(/Restore from a file$/, FILE_NAME, await createSampleBackup('demo'));
      await app.getControl('Import').waitFor();
    },
    async 'backup-rejected'(app) {
      const text = await createSampleBackup('demo');
      await pickBackup(app, text.replace(/"cost":\d+/, '"cost":-1'));
    },
    async 'backup-reminder'(app) {
      await app.pressControl('Add building');
      await app.submitForm({ Name: 'Maple Court' });
      await app.page.clock.setSystemTime(new Date('2027-02-08T10:00:00+09:00'));
      await app.page.clock.fastForward('01:00');
      await app.getControl('Export a copy').waitFor();
    },
  }),
  ...defineStates('?sample=demo', {
    'backup-confirmation': async (app) => pickBackup(app, await createSampleBackup('typical')),
    async 'backup-write-failure'(app) {
      await pickBackup(app, await createSampleBackup('demo'));
      await app.injectFault('write');
      await app.pressControl('Replace data');
      await app.getControl('Close').waitFor();
    },
    async 'backup-progress'(app) {
      await app.pressControl('Settings');
      await app.injectFault('latency');
      await app.pressControl('Export all data');
    },
    async 'settings-erase'(app) {
      await app.pressButtons('Settings', 'Erase all data');
      await app.getControl('Erase everything').waitFor();
    },
  }),
];
