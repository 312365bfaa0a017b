import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { OCCUPIED_NOTEBOOK, VACANT_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import {
  advanceTime,
  fillFields,
  getControl,
  getScreenTitle,
  getTab,
  openTab,
  pressButtons,
  runAction,
} from '../user-actions';

const pressAndroidBack = () => runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

test('pressing the active tab returns to its root', async () => {
  await renderApp(VACANT_NOTEBOOK);
  await pressButtons(/^Maple Court/, /^Unit 101/);

  await openTab('Buildings');

  expect(getScreenTitle()).toBe('Buildings');
});

test('a tab keeps its stack while another tab is active', async () => {
  await renderApp(VACANT_NOTEBOOK, '/buildings/building-1');

  await openTab('Records');
  await openTab('Buildings');

  expect(getScreenTitle()).toBe('Maple Court');
});

test.each([
  ['See all units', 'Units'],
  ['See all equipment', 'Equipment'],
  ['See all of the health check', 'Health check'],
  ['See all records', 'Records'],
  ['See all scenarios', 'Analysis'],
])('"%s" opens %s in the Buildings tab', async (buttonLabel, expectedTitle) => {
  await renderApp(OCCUPIED_NOTEBOOK, '/buildings/building-1');

  await pressButtons(buttonLabel);

  expect(getScreenTitle()).toBe(expectedTitle);
  expect(getTab('Buildings')).toBeSelected();
});

describe("the platform's back action", () => {
  test.each([
    ['a sheet', ['More actions']],
    ['a dialog', ['More actions', 'Delete building']],
  ])('closes %s and keeps the screen', async (_overlay, buttonLabels) => {
    await renderApp(VACANT_NOTEBOOK, '/buildings/building-1');
    await pressButtons(...buttonLabels);

    if (Platform.OS === 'android') await pressAndroidBack();
    else await runAction(() => fireEvent(getControl(/Maple Court/, 'dialog'), 'accessibilityEscape'));

    expect(getControl('Edit building')).toBeVisible();
  });

  test('asks before it discards the changes in a form', async () => {
    await renderApp({}, '/forms/building/new');
    await fillFields({ Name: 'Maple Court' });

    // iOS cancels the swipe of a screen with preventNativeDismiss, then emits this event.
    if (Platform.OS === 'android') await pressAndroidBack();
    else
      await runAction(() =>
        fireEvent(getControl('Back'), 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } }),
      );

    expect(getScreenTitle()).toBe('Discard your changes?');
  });
});

describe('screen states', () => {
  test.each([
    ['/buildings/missing', 'building'],
    ['/buildings/missing/trends', 'building'],
    ['/buildings/missing/scenarios', 'building'],
    ['/buildings/unit/missing', 'unit'],
    ['/buildings/equipment/missing', 'equipment'],
    ['/forms/event/missing', 'record'],
    ['/forms/move-out/missing', 'tenancy'],
    ['/forms/rent-change/missing', 'rent change'],
    ['/scenario/missing', 'scenario'],
  ])('%s reports the missing %s', async (path, entityLabel) => {
    await renderApp({}, path);

    expect(screen.getByText(`This ${entityLabel} is no longer in your notebook`)).toBeVisible();
  });

  test('an unknown route links to Buildings', async () => {
    await renderApp({}, '/unknown');

    await pressButtons('Go to Buildings');

    expect(getScreenTitle()).toBe('Buildings');
  });

  test('a failed read can be retried', async () => {
    const { driver } = await renderApp(OCCUPIED_NOTEBOOK);
    const selectRows = jest.spyOn(driver, 'selectRows').mockRejectedValue(new Error('disk I/O error'));
    await openTab('Records');
    expect(screen.getByText("Couldn't load your records")).toBeVisible();

    selectRows.mockRestore();
    await pressButtons('Try again');

    expect(screen.getByText('1 record')).toBeVisible();
  });

  test('a skeleton appears only once a read is slow', async () => {
    const { driver } = await renderApp(VACANT_NOTEBOOK);
    jest.spyOn(driver, 'selectRows').mockReturnValue(new Promise(() => undefined));

    await pressButtons(/^Maple Court/);
    expect(screen.queryByRole('progressbar')).toBeNull();

    await advanceTime(250);
    expect(screen.getByRole('progressbar')).toBeVisible();
  });
});
