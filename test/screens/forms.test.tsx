import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildBuilding } from '../builders';
import { VACANT_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import {
  advanceTime,
  fillFields,
  getControl,
  getField,
  getScreenTitle,
  pressButtons,
  runAction,
  submitForm,
} from '../user-actions';

const renderBuildingForm = () => renderApp({}, '/forms/building/new');
const getLastFocusedLabel = () =>
  jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1).props['aria-label'];

describe('typed input', () => {
  test.each([
    ['Purchase price', '６．２万円', '62,000'],
    ['Purchase date', 'R8.4.1', '2026-04-01'],
    ['Purchase price', '62,00', '62,00'],
  ])('%s displays %s as %s after blur', async (label, text, expected) => {
    await renderBuildingForm();

    await fillFields({ [label]: text });
    await runAction(() => fireEvent(getField(label), 'blur'));

    expect(getField(label)).toHaveDisplayValue(expected);
  });

  test('text is not reformatted during typing', async () => {
    await renderBuildingForm();

    await fillFields({ 'Purchase price': '６２０００' });

    expect(getField('Purchase price')).toHaveDisplayValue('６２０００');
  });

  test('the Return key focuses the next text input', async () => {
    await renderBuildingForm();

    await runAction(() => fireEvent(getField('Address'), 'submitEditing'));

    expect(getLastFocusedLabel()).toBe('Year built');
  });
});

describe('invalid input', () => {
  const INVALID_FIELDS = {
    Name: 'Maple Court',
    Floors: '0',
    'Purchase date': '01/04/2026',
    'Purchase price': '62.000',
  };

  test('displays an error at every invalid field', async () => {
    await renderBuildingForm();

    await submitForm(INVALID_FIELDS);

    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Enter a whole number from 1 to 200.',
      'Enter a real date with the year first, such as 2026-04-01.',
      'Enter a whole amount, such as 62,000.',
    ]);
  });

  test('focuses the first invalid field', async () => {
    await renderBuildingForm();

    await submitForm(INVALID_FIELDS);

    expect(getLastFocusedLabel()).toBe('Floors');
  });

  test("displays a repository rule's message at its field", async () => {
    await renderBuildingForm();

    await submitForm({ Name: 'Maple Court', 'Purchase date': '2028-01-09' });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a date no later than 8 Jan 2028, one year from today.',
    );
  });
});

describe('saving', () => {
  test('a second press during the write creates no second row', async () => {
    const { repository } = await renderBuildingForm();
    await fillFields({ Name: 'Maple Court' });
    const saveButton = getControl('Save');

    await runAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await repository.listBuildings()).toHaveLength(1);
  });

  test('a successful write triggers haptic feedback', async () => {
    const { services } = await renderBuildingForm();

    await submitForm({ Name: 'Maple Court' });

    expect(services.triggerHapticFeedback).toHaveBeenCalledTimes(1);
  });

  test('a successful write is confirmed in a toast', async () => {
    await renderBuildingForm();

    await submitForm({ Name: 'Maple Court' });
    await advanceTime(300);

    expect(screen.getByText('Building saved')).toBeOnTheScreen();
  });

  test('a failed write displays a toast and keeps the input', async () => {
    const { driver } = await renderBuildingForm();
    await driver.executeScript('PRAGMA query_only = ON');

    await submitForm({ Name: 'Maple Court' });

    expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('Maple Court');
  });

  test('a failed write can be retried', async () => {
    const { driver } = await renderBuildingForm();
    await driver.executeScript('PRAGMA query_only = ON');
    await submitForm({ Name: 'Maple Court' });

    await driver.executeScript('PRAGMA query_only = OFF');
    await submitForm();

    expect(getControl(/^Maple Court/)).toBeVisible();
  });

  test('a reopened form displays the saved values, not cached ones', async () => {
    await renderApp({ buildings: [buildBuilding()] }, '/buildings/building-1');
    await pressButtons('Edit building');
    await submitForm({ Name: 'Elm Court' });

    await pressButtons('Edit building');

    expect(getField('Name')).toHaveDisplayValue('Elm Court');
  });
});

describe('leaving', () => {
  test('an unchanged form closes without a dialog', async () => {
    await renderBuildingForm();

    await pressButtons('Back');

    expect(getScreenTitle()).toBe('Buildings');
  });

  test.each([
    ['Keep editing', 'Add building'],
    ['Discard', 'Buildings'],
  ])('"%s" in a changed form leads to %s', async (buttonLabel, expectedTitle) => {
    await renderBuildingForm();
    await fillFields({ Name: 'Maple Court' });

    await pressButtons('Back', buttonLabel);

    expect(getScreenTitle()).toBe(expectedTitle);
  });

  test('a changed form in a nested stack also asks', async () => {
    await renderApp(VACANT_NOTEBOOK, '/scenario/new?buildingId=building-1');
    await fillFields({ Price: '1' });

    await pressButtons('Back');

    expect(getScreenTitle()).toBe('Discard your changes?');
  });
});
