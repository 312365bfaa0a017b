import { randomUUID } from 'node:crypto';

import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { toast } from 'sonner-native';

import type { AppServices } from '@/lib/services/app-services';
import { DeviceDatePicker } from '@/lib/services/device/DeviceDatePicker';
import { ServicesContext } from '@/lib/services/services-context';
import type { NotebookData } from '@/types/notebook';

import { createInMemoryRepository } from './in-memory-repository';
import { runAction } from './user-actions';

/** Launches the real routes on in-memory SQLite that contains `data`, then navigates to each of `paths`. */
export async function renderApp(data: Partial<NotebookData> = {}, ...paths: string[]) {
  const environment = await createTestEnvironment(data);
  await launchApp(environment.services);
  for (const path of paths) await runAction(() => router.navigate(path));
  return environment;
}

export async function createTestEnvironment(data: Partial<NotebookData> = {}) {
  const { repository, driver, clock } = await createInMemoryRepository(data);
  const services = {
    openSqlDriver: jest.fn(async () => driver),
    files: { shareFile: jest.fn(), pickFile: jest.fn(), deleteCachedFiles: jest.fn() },
    DatePicker: DeviceDatePicker,
    triggerHapticFeedback: jest.fn(),
    getCurrentTime: () => clock.currentTime,
    createId: randomUUID,
  };
  return { repository, driver, clock, services };
}

export async function launchApp(services: AppServices) {
  // The toast store is module state that would otherwise outlive a test.
  toast.dismiss();
  renderRouter('./app', {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await runAction(() => undefined);
}
