import type { AppServices } from '@/lib/services/app-services';
import { deviceServices } from '@/lib/services/device/device-services';

import { seedEmptyNotebook } from './samples/seed-notebook';

/** Returns the production services, with the sample that `EXPO_PUBLIC_SAMPLE` names, if any. */
export function createPhoneServices(): AppServices {
  const sampleName = process.env.EXPO_PUBLIC_SAMPLE;
  return {
    ...deviceServices,
    async openSqlDriver() {
      const driver = await deviceServices.openSqlDriver();
      if (sampleName) await seedEmptyNotebook(driver, sampleName);
      return driver;
    },
  };
}
