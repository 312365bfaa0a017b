import { screen } from '@testing-library/react-native';

import { buildEvent } from '../builders';
import { OCCUPIED_NOTEBOOK, VACANT_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import { advanceTime, fillFields, pressButtons } from '../user-actions';

const NOTEBOOK = {
  ...VACANT_NOTEBOOK,
  events: [
    buildEvent({ title: 'Roof' }),
    buildEvent({ id: 'event-2', title: 'Keys', unitId: 'unit-1', cost: 8000 }),
  ],
};
const KEYS_FILE = {
  name: 'records-2027-01-08.csv',
  mimeType: 'text/csv',
  textChunks: [
    '\ufeff',
    'Date,Title,Cost,Counterpart,Building,Unit,Equipment,Type,Status,Category,Replacement,Notes\r\n' +
      '2027-01-05,Keys,8000,,Maple Court,101,,Repair,Done,Repairs,,\r\n',
  ],
};

test('shares only the records that match the search', async () => {
  const { services } = await renderApp(NOTEBOOK, '/records');
  await fillFields({ 'Search records': 'keys' });

  await pressButtons('More actions', 'Share as CSV');

  expect(services.files.shareFile).toHaveBeenCalledWith(KEYS_FILE);
});

test("shares only the records of a unit's list", async () => {
  const { services } = await renderApp(NOTEBOOK, '/buildings/records?unitId=unit-1&scopeName=101');

  await pressButtons('More actions', 'Share as CSV');

  expect(services.files.shareFile).toHaveBeenCalledWith(KEYS_FILE);
});

test("shares a building's rent roll", async () => {
  const { services } = await renderApp(OCCUPIED_NOTEBOOK, '/buildings/building-1');

  await pressButtons('More actions', 'Share as CSV');

  expect(services.files.shareFile).toHaveBeenCalledWith({
    name: 'rent-roll-Maple-Court-2027-01-08.csv',
    mimeType: 'text/csv',
    textChunks: [
      '\ufeff',
      'Building,Unit,Layout,Area,Tenant,Move-in date,Move-out date,Rent,Common fee,Deposit,Standard rent,Status\r\n' +
        'Maple Court,101,,,,2025-04-01,,60000,0,0,60000,Occupied\r\n' +
        'Maple Court,102,,,,,,,,,60000,Vacant\r\n',
    ],
  });
});

test('displays a progress toast only while a slow export runs', async () => {
  const { driver } = await renderApp(NOTEBOOK, '/records');
  jest
    .spyOn(driver, 'selectRows')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(() => resolve([]), 2000)));
  await pressButtons('More actions', 'Share as CSV');

  await advanceTime(1000);
  expect(screen.getByText('Preparing the file…')).toBeOnTheScreen();

  await advanceTime(2000);
  expect(screen.queryByText('Preparing the file…')).toBeNull();
});

test('reports a failure of the share sheet', async () => {
  const { services } = await renderApp(NOTEBOOK, '/records');
  services.files.shareFile.mockRejectedValue(new Error('disk full'));

  await pressButtons('More actions', 'Share as CSV');

  expect(screen.getByText("Couldn't share the file; try again")).toBeOnTheScreen();
});
