import { fireEvent, screen } from '@testing-library/react-native';

import { buildBuilding, buildTenancy } from '../builders';
import { VACANT_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import { chooseOption, getMetric, listControlLabels, runAction } from '../user-actions';

const TRENDS_PATH = '/buildings/building-1/trends';
const NOTEBOOK = {
  ...VACANT_NOTEBOOK,
  tenancies: [buildTenancy({ startDate: '2026-12-01', endDate: '2027-01-20' })],
};

test('the table lists each month of the range, newest first', async () => {
  await renderApp(NOTEBOOK, TRENDS_PATH);

  await chooseOption('All');

  expect(listControlLabels(/Rent roll ¥/, 'group')).toEqual([
    'Jan 2027 · Scheduled · Occupancy 0% · Rent roll ¥0',
    'Dec 2026 · Occupancy 50% · Rent roll ¥60,000',
  ]);
});

test('touching one chart selects that month in both', async () => {
  await renderApp(NOTEBOOK, TRENDS_PATH);
  await chooseOption('All');
  const [plot] = screen.getByLabelText(/^Occupancy by month/).findAll(({ props }) => props.onResponderGrant);

  await runAction(() =>
    fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 70, locationY: 60 }, preventDefault() {} }),
  );

  expect(getMetric('Occupancy').getByText('50%')).toBeVisible();
  expect(getMetric('Monthly rent roll').getByText('¥60,000')).toBeVisible();
});

test('a building without units displays a dash and no chart', async () => {
  await renderApp({ buildings: [buildBuilding()] }, TRENDS_PATH);

  expect(getMetric('Occupancy').getByText('—')).toBeVisible();
  expect(screen.queryByLabelText(/by month/)).toBeNull();
});

test('the range of a sold building ends with the month of its sale', async () => {
  const buildings = [buildBuilding({ ownershipStatus: 'sold', soldDate: '2025-05-10' })];
  await renderApp({ ...VACANT_NOTEBOOK, buildings, tenancies: [buildTenancy()] }, TRENDS_PATH);

  await chooseOption('All');

  expect(listControlLabels(/Rent roll ¥/, 'group')).toEqual([
    'May 2025 · Occupancy 50% · Rent roll ¥60,000',
    'Apr 2025 · Occupancy 50% · Rent roll ¥60,000',
  ]);
});
