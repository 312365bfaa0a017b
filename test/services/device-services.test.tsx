import { impactAsync } from 'expo-haptics';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance } from 'react-native';

import { deviceServices } from '@/lib/services/device/device-services';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('haptic feedback is a light impact whose failure is ignored', async () => {
  jest.mocked(impactAsync).mockRejectedValue(new Error('vibrator unavailable'));

  await deviceServices.triggerHapticFeedback();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('theme mode %s sets the native color scheme to %s', (themeMode, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  deviceServices.setNativeThemeMode(themeMode);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

describe('the SQL driver', () => {
  test('opens the file that every release uses', async () => {
    await deviceServices.openSqlDriver();

    expect(openDatabaseAsync).toHaveBeenLastCalledWith('munafuda.db');
  });

  test.each([
    ['executeScript', 'execAsync', ['COMMIT']],
    ['runStatement', 'runAsync', ['DELETE FROM units WHERE id = ?', ['unit-1']]],
    ['selectRows', 'getAllAsync', ['SELECT ?', [null]]],
    ['closeConnection', 'closeAsync', []],
  ])('%s delegates to %s and propagates its error', async (driverMethod, expoMethod, methodArguments) => {
    const connection = { [expoMethod]: jest.fn().mockRejectedValue(new Error('SQLITE_IOERR')) };
    jest.mocked(openDatabaseAsync).mockResolvedValue(connection);
    const driver = await deviceServices.openSqlDriver();

    await expect(driver[driverMethod](...methodArguments)).rejects.toThrow('SQLITE_IOERR');

    expect(connection[expoMethod]).toHaveBeenCalledWith(...methodArguments);
  });
});
