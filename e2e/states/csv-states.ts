import type { AppDriver } from '../app-driver';
import { buildJapaneseRepairLog, RENT_ROLL_CSV } from '../csv-files';
import { defineStates, LONG_NAME, MAPLE_COURT } from './screen-state';

const INVALID_ROWS_CSV = `Date,Work,Amount,Property,Invoice
2026-04-01,Gutter cleaning,"18,000",Maple Court,A-104
2026-02-30,Door closer,"9,500",Maple Court,A-105
2026-05-12,Intercom,about 30000,Maple Court,
2026-06-03,Fence,"44,000",Maple Ct,A-107
`;
const UNKNOWN_HEADERS_CSV = 'When,Job,Paid\n2026-04-01,Gutter cleaning,18000\n';
const EXTREME_CSV = `Date,Title,Cost,Status,${'Long header '.repeat(20)}\n2026-04-01,${'Roof and wall '.repeat(9)},100000000000,Open,${'x'.repeat(300)}\n`;

async function openEventImport(app: AppDriver, building = MAPLE_COURT) {
  await app.pressButtons(building, 'More actions', 'Import records');
}

async function previewEvents(app: AppDriver, content: Buffer | string, fileName = 'repairs.csv') {
  await openEventImport(app);
  await app.pickFile('Choose file', fileName, content);
}

async function previewJapaneseLog(app: AppDriver) {
  await previewEvents(app, buildJapaneseRepairLog(600), '修繕履歴.csv');
  await app.chooseOption(/^Japanese Excel/);
}

export const CSV_STATES = [
  ...defineStates('', {
    async 'csv-records-empty'(app) {
      await app.pressButtons('Add building');
      await app.submitForm({ Name: 'Maple Court' });
      await app.openTab('Records');
    },
  }),
  ...defineStates('?sample=demo', {
    'building-menu': (app) => app.pressButtons(MAPLE_COURT, 'More actions'),
    async 'csv-records-menu'(app) {
      await app.openTab('Records');
      await app.pressButtons('More actions');
    },
    'csv-guide': (app) => openEventImport(app),
    'csv-encoding-question': (app) => previewEvents(app, buildJapaneseRepairLog(3)),
    'csv-date-order-question': (app) => previewEvents(app, 'Date,Title\n01/04/2026,Gutter cleaning\n'),
    async 'csv-building-question'(app) {
      await app.openTab('Records');
      await app.pressButtons('More actions', 'Import records');
      await app.pickFile('Choose file', 'repairs.csv', 'Date,Title\n2026-04-01,Gutter cleaning\n');
    },
    'csv-unknown-headers': (app) => previewEvents(app, UNKNOWN_HEADERS_CSV),
    async 'csv-column-picker'(app) {
      await previewEvents(app, UNKNOWN_HEADERS_CSV);
      await app.pressButtons(/^When/);
    },
    'csv-preview': previewJapaneseLog,
    async 'csv-skipped-rows'(app) {
      await previewJapaneseLog(app);
      await app.chooseOption('Skipped 2');
    },
    'csv-problems': (app) => previewEvents(app, INVALID_ROWS_CSV),
    'csv-no-rows': (app) => previewEvents(app, 'Date,Title,Cost\n'),
    'csv-workbook': (app) => previewEvents(app, 'PK\u0003\u0004', 'repairs.xlsx'),
    async 'csv-read-failure'(app) {
      await openEventImport(app);
      await app.getControl('Choose file').waitFor();
      await app.injectFault('read');
      await app.pickFile('Choose file', 'repairs.csv', INVALID_ROWS_CSV);
    },
    'csv-rent-roll-guide': (app) => app.pressButtons(MAPLE_COURT, 'More actions', 'Import rent roll'),
    async 'csv-rent-roll-preview'(app) {
      await app.pressButtons(MAPLE_COURT, 'More actions', 'Import rent roll');
      await app.pickFile('Choose file', 'rent-roll.csv', RENT_ROLL_CSV);
    },
  }),
  ...defineStates('?sample=extreme', {
    async 'csv-extreme'(app) {
      await openEventImport(app, LONG_NAME);
      await app.pickFile('Choose file', `${'repair_history_'.repeat(6)}.csv`, EXTREME_CSV);
    },
  }),
];
