import type { AppDriver } from './app-driver';
import { expect, test } from './fixtures';
import { addMapleCourt, addRepair } from './setup-steps';

const UNITS_PER_FLOOR = 4;
const PRESET_NAMES = [
  'Water heater',
  'Air conditioner',
  'Water pump',
  'Fire extinguisher',
  'Roof paint',
  'Exterior paint',
  'Water tank',
  'Intercom',
];

const BUILDINGS = [
  { name: 'Maple Court', floorCount: 2, vacantLabels: ['103'] },
  { name: 'Sakura Heights', floorCount: 3, vacantLabels: ['203'] },
  { name: 'Riverside House', floorCount: 6, vacantLabels: ['302', '503'] },
];

async function enterTenants(app: AppDriver, { name, floorCount, vacantLabels }) {
  const unitCount = floorCount * UNITS_PER_FLOOR;
  await app.pressControl(/^Next: add the tenants/);
  for (let index = 0; index < unitCount; index += 1) {
    const label = `${Math.floor(index / UNITS_PER_FLOOR) + 1}0${(index % UNITS_PER_FLOOR) + 1}`;
    await app.getText(`${name} · Unit ${label}`).waitFor();
    if (vacantLabels.includes(label)) {
      await app.pressControl('Skip unit');
    } else {
      const fields = {
        'Move-in date': '2024-04-01',
        'Common fee': '3000',
        Deposit: '60000',
        'Tenant name': `Tenant ${label}`,
      };
      await app.submitForm(fields, index === unitCount - 1 ? 'Save' : 'Save and next unit');
    }
  }
}

async function enterEquipment(app: AppDriver) {
  await app.pressControl(/^Next: add the equipment/);
  for (const presetName of PRESET_NAMES) {
    const isLast = presetName === PRESET_NAMES.at(-1);
    if (isLast) await app.pressControl('More presets');
    await app.pressControl(presetName);
    await app.submitForm(
      { 'Installed date': '2020-04-01', 'Replacement cost': '100000' },
      isLast ? 'Save' : 'Save and add another',
    );
  }
}

test('3 buildings, 44 units, 40 tenants and 24 equipment items take 348 taps', async ({ app }) => {
  test.slow();
  await app.loadPreview();

  for (const building of BUILDINGS) {
    await app.pressControl('Add building');
    await app.submitForm({
      Name: building.name,
      Address: '2-14 Midori-cho',
      Floors: String(building.floorCount),
    });
    await app.pressButtons(new RegExp(`^${building.name}`), /^Next: add the units/);
    await app.submitForm({
      'Units per floor': String(UNITS_PER_FLOOR),
      'Standard rent': '60000',
      'Floor plan': '1K',
      Area: '25.5',
    });
    await enterTenants(app, building);
    await enterEquipment(app);
    await expect(app.getControl(/^Health check.* of 8 items OK/)).toBeVisible();
    await app.pressControl('Back');
  }

  await expect(app.getMetric('Occupancy')).toContainText('40 of 44 units');
  expect(app.tapCount).toBe(348);
});

test('a repair with its cost takes 5 taps from launch', async ({ app }) => {
  await app.loadPreview();
  await addMapleCourt(app);
  await app.loadPreview();
  app.tapCount = 0;

  await app.openTab('Records');
  await addRepair(app, 'Pump seal');

  await expect(app.getControl(/^Pump seal.*¥18,000/)).toBeVisible();
  expect(app.tapCount).toBe(5);
});
