import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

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
  getCurrentTime: () => new Date(),
  createId: randomUUID,
};
