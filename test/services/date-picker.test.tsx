import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { DeviceDatePicker } from '@/lib/services/device/DeviceDatePicker';

import { pressButtons, runAction } from '../user-actions';

jest.useFakeTimers();

const EXPECTED_NATIVE_PROPS = {
  mode: 'date',
  value: new Date(2026, 3, 1),
  minimumDate: new Date(1900, 0, 1),
  maximumDate: new Date(2028, 0, 8),
};
const PICKED_TIME = new Date(1965, 11, 31, 23, 30);

/** Passes new callbacks on each render, as a date field does. A dismissal is the result null. */
function PickerHost({ onResult }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <OverlayHost>
        <DeviceDatePicker
          title="Date"
          initialDate="2026-04-01"
          minDate="1900-01-01"
          maxDate="2028-01-08"
          onSelect={(date) => onResult(date)}
          onDismiss={() => onResult(null)}
        />
      </OverlayHost>
    </SafeAreaInsetsContext>
  );
}

async function renderPicker() {
  const onResult = jest.fn();
  render(<PickerHost onResult={onResult} />);
  await runAction(() => undefined);
  return onResult;
}

if (Platform.OS === 'ios') {
  const getNativeProps = () => screen.UNSAFE_getByType(DateTimePicker).props;

  test('displays the initial date within the limits', async () => {
    await renderPicker();

    expect(getNativeProps()).toMatchObject(EXPECTED_NATIVE_PROPS);
  });

  test('Done selects the local date', async () => {
    const onResult = await renderPicker();
    await runAction(() => getNativeProps().onValueChange({}, PICKED_TIME));

    await pressButtons('Done');

    expect(onResult.mock.calls).toEqual([['1965-12-31']]);
  });

  test('Close discards the changed date', async () => {
    const onResult = await renderPicker();
    await runAction(() => getNativeProps().onValueChange({}, PICKED_TIME));

    await pressButtons('Close');

    expect(onResult.mock.calls).toEqual([[null]]);
  });
} else {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();
  const getNativeProps = () => openDialog.mock.lastCall[0];
  beforeEach(() => openDialog.mockClear());

  test('opens a dialog at the initial date within the limits', async () => {
    await renderPicker();

    expect(getNativeProps()).toMatchObject(EXPECTED_NATIVE_PROPS);
  });

  test('OK selects the local date', async () => {
    const onResult = await renderPicker();

    getNativeProps().onValueChange({}, PICKED_TIME);

    expect(onResult.mock.calls).toEqual([['1965-12-31']]);
  });

  test('Cancel dismisses the picker', async () => {
    const onResult = await renderPicker();

    getNativeProps().onDismiss();

    expect(onResult.mock.calls).toEqual([[null]]);
  });

  test('a render of the parent does not reset the open dialog', async () => {
    const onResult = await renderPicker();

    screen.rerender(<PickerHost onResult={onResult} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
}
