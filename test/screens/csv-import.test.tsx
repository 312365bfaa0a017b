import { fireEvent, screen } from '@testing-library/react-native';
import iconv from 'iconv-lite';

import type { NotebookData } from '@/types/notebook';

import { buildBuilding } from '../builders';
import { toBytes } from '../csv/csv-text';
import { SECOND_BUILDING, VACANT_NOTEBOOK } from '../notebooks';
import { renderApp } from '../render-app';
import { chooseOption, getControl, getMetric, pressButtons, runAction } from '../user-actions';

const PUMP_CSV = 'Date,Title,Cost\n2026-04-01,Pump,62000';

function buildPickedFile(content: string | Uint8Array) {
  const bytes = toBytes(content);
  return { name: 'repairs.csv', byteCount: bytes.length, readBytes: jest.fn(async () => bytes) };
}

/** Opens the import from the empty Records screen and picks `file`. */
async function previewFile(
  file: ReturnType<typeof buildPickedFile>,
  data: Partial<NotebookData> = VACANT_NOTEBOOK,
) {
  const environment = await renderApp(data, '/records');
  environment.services.files.pickFile.mockResolvedValue(file);
  await pressButtons('Import records', 'Choose file');
  return environment;
}

test('imported records appear in Records', async () => {
  await previewFile(buildPickedFile(PUMP_CSV));

  await pressButtons('Import 1 record');

  expect(getControl('Pump · Repair · 1 Apr 2026 · Maple Court · ¥62,000')).toBeVisible();
});

test('asks how a file that is not UTF-8 was saved', async () => {
  await previewFile(buildPickedFile(iconv.encode('日付,内容\nR8.4.1,鍵交換', 'shift_jis')));

  await chooseOption(/^Japanese Excel/);

  expect(screen.getByText('鍵交換')).toBeVisible();
});

test('asks for the order of ambiguous dates', async () => {
  await previewFile(buildPickedFile('Date,Title\n01/04/2026,Pump'));

  await chooseOption(/^Month first/);

  expect(screen.getByText('4 Jan 2026 · Maple Court')).toBeVisible();
});

test('asks for the building when there are several', async () => {
  await previewFile(buildPickedFile(PUMP_CSV), { buildings: [buildBuilding(), SECOND_BUILDING] });

  await chooseOption('Sakura Heights');

  expect(screen.getByText('1 Apr 2026 · Sakura Heights')).toBeVisible();
});

test('an unknown building name can be assigned', async () => {
  await previewFile(buildPickedFile('Date,Title,Building\n2026-04-01,Pump,Maple Ct'));

  await pressButtons('“Maple Ct” → Choose…');
  await chooseOption('Maple Court');

  expect(getControl('Import 1 record')).toBeVisible();
});

test('a column with an unknown header can be assigned', async () => {
  await previewFile(buildPickedFile('Date,Job\n2026-04-01,Pump'));

  await pressButtons('Job → Add to notes');
  await chooseOption(/^Title/);

  expect(getControl('Import 1 record')).toBeVisible();
});

test('lists an unreadable row first, with its number, column and value', async () => {
  await previewFile(buildPickedFile(`${PUMP_CSV}\n2026-04-02,Keys,about 300`));

  expect(screen.getByText('Row 3 · Cost')).toBeVisible();
  expect(screen.getByText('“about 300”')).toBeVisible();
});

test('a corrected file of the same name replaces the preview', async () => {
  const { services } = await previewFile(buildPickedFile(PUMP_CSV));
  services.files.pickFile.mockResolvedValue(buildPickedFile(PUMP_CSV.replace('Pump', 'Roof')));

  await pressButtons('Change file');

  expect(screen.getByText('Roof')).toBeVisible();
});

test('refuses an oversized file without reading it', async () => {
  const file = { ...buildPickedFile(PUMP_CSV), byteCount: 11_000_000 };

  await previewFile(file);

  expect(screen.getByText(/larger than 10 MB/)).toBeVisible();
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a failed write keeps the preview', async () => {
  const { driver } = await previewFile(buildPickedFile(PUMP_CSV));
  jest.spyOn(driver, 'runStatement').mockRejectedValue(new Error('disk full'));

  await pressButtons('Import 1 record');

  expect(screen.getByText("Couldn't save; try again")).toBeOnTheScreen();
  expect(getControl('Import 1 record')).toBeVisible();
});

test('a second press during the import does nothing', async () => {
  const { services } = await previewFile(buildPickedFile(PUMP_CSV));
  const importButton = getControl('Import 1 record');

  await runAction(() => {
    fireEvent.press(importButton);
    fireEvent.press(importButton);
  });

  expect(services.triggerHapticFeedback).toHaveBeenCalledTimes(1);
});

test('an imported rent roll updates the building', async () => {
  const { services } = await renderApp(VACANT_NOTEBOOK, '/buildings/building-1');
  services.files.pickFile.mockResolvedValue(buildPickedFile('Unit,Rent,Move-in\n201,64000,2024-04-01'));

  await pressButtons('More actions', 'Import rent roll', 'Choose file', 'Import 1 unit');

  expect(getMetric('Monthly rent roll').getByText('¥64,000')).toBeVisible();
});
