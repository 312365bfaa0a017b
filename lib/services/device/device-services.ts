import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Appearance } from 'react-native';

import type { AppServices } from '../app-services';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFileService } from './file-service';
import { openExpoSqlDriver } from './sql-driver';

export const deviceServices: AppServices = {
  openSqlDriver: openExpoSqlDriver,
  files: deviceFileService,
  DatePicker: DeviceDatePicker,
  triggerHapticFeedback() {
    // Rejects on a device without a vibrator, which must not affect the completed write.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
  setNativeThemeMode: (themeMode) =>
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode),
  getCurrentTime: () => new Date(),
  createId: randomUUID,
};
