import { fireEvent, screen } from '@testing-library/react-native';

import { MINIMAL_NOTEBOOK } from '../backup/backup-builders';
import { buildBuilding } from '../builders';
import { createTestEnvironment, launchApp, renderApp } from '../render-app';
import { getControl, listControlLabels, pressButtons, runAction } from '../user-actions';

const getLastExportRow = () => getControl(/^Last export/, 'group');

describe('Export all data', () => {
  test('shares a file that contains the notebook', async () => {
    const { services } = await renderApp(MINIMAL_NOTEBOOK, '/settings');

    await pressButtons('Export all data');

    const [{ name, textChunks }] = services.files.shareFile.mock.lastCall;
    expect(name).toBe('munafuda-2027-01-08.json');
    expect(JSON.parse(textChunks.join(''))).toMatchObject(MINIMAL_NOTEBOOK);
  });

  test('displays the date of the last export', async () => {
    await renderApp(MINIMAL_NOTEBOOK, '/settings');

    await pressButtons('Export all data');

    expect(getLastExportRow()).toHaveTextContent(/8 Jan 2027$/);
  });

  test('ignores a second press', async () => {
    const { services } = await renderApp(MINIMAL_NOTEBOOK, '/settings');
    const exportRow = getControl('Export all data');

    await runAction(() => {
      fireEvent.press(exportRow);
      fireEvent.press(exportRow);
    });

    expect(services.files.shareFile).toHaveBeenCalledTimes(1);
  });

  test('reports a file that cannot be written and records no export', async () => {
    const { services } = await renderApp(MINIMAL_NOTEBOOK, '/settings');
    services.files.shareFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButtons('Export all data');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Check that the phone has free storage, then try again.',
    );
    await pressButtons('Close');

    expect(getLastExportRow()).toHaveTextContent(/Never$/);
  });
});

test('About offers the export for a move to a new phone', async () => {
  const { services } = await renderApp(MINIMAL_NOTEBOOK, '/settings/about');

  await pressButtons('Export now');

  expect(services.files.shareFile).toHaveBeenCalledTimes(1);
});

describe('the export reminder', () => {
  /** Makes a change on 2027-01-08, then launches the app `dayCount` days later. */
  async function launchAfterChange(dayCount: number) {
    const { repository, clock, services } = await createTestEnvironment();
    await repository.createBuilding(buildBuilding());
    clock.currentTime = new Date(2027, 0, 8 + dayCount);
    await launchApp(services);
    return services;
  }

  test('is absent 29 days after a change', async () => {
    await launchAfterChange(29);

    expect(listControlLabels('Export a copy')).toEqual([]);
  });

  test('appears 30 days after a change', async () => {
    await launchAfterChange(30);

    expect(screen.getByText('Unexported changes since 8 Jan 2027')).toBeVisible();
  });

  test('exports and disappears when pressed', async () => {
    const services = await launchAfterChange(30);

    await pressButtons('Export a copy');

    expect(services.files.shareFile).toHaveBeenCalledTimes(1);
    expect(listControlLabels('Export a copy')).toEqual([]);
  });
});
