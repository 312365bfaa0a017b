import type { AppServices } from '@/lib/services/app-services';
import { openExpoSqlDriver } from '@/lib/services/device/sql-driver';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileService } from './file-service';
import { instrumentSqlDriver } from './instrumented-sql-driver';
import { seedEmptyNotebook } from '../samples/seed-notebook';

/** Reads the `sample`, `seed` and `fault` parameters of the page's initial URL. */
export function createBrowserServices(): AppServices {
  const urlParameters = new URLSearchParams(location.search);
  return {
    async openSqlDriver() {
      // In a browser, expo-sqlite runs its WebAssembly build on the origin private file system.
      const driver = await openExpoSqlDriver();
      const sampleName = urlParameters.get('sample');
      if (sampleName) await seedEmptyNotebook(driver, sampleName, Number(urlParameters.get('seed') ?? 1));
      return instrumentSqlDriver(driver, urlParameters.get('fault'));
    },
    files: browserFileService,
    DatePicker: BrowserDatePicker,
    triggerHapticFeedback: () => undefined,
    getCurrentTime: () => new Date(),
    createId: () => crypto.randomUUID(),
  };
}
