import type { AppDriver } from './app-driver';
import { MAPLE_COURT } from './states/screen-state';

/** Starts on the empty Buildings list and ends on the new building's detail. */
export async function addMapleCourt(app: AppDriver, unitLabels: string[] = []) {
  await app.pressControl('Add building');
  await app.submitForm({ Name: 'Maple Court' });
  await app.pressControl(MAPLE_COURT);
  for (const label of unitLabels) {
    await app.pressControl('Add unit');
    await app.submitForm({ 'Unit label': label, 'Standard rent': '60,000' });
  }
}

/** Starts and ends on a screen with an "Add record" button. */
export async function addRepair(app: AppDriver, title: string) {
  await app.pressControl('Add record');
  await app.submitForm({ Title: title, Cost: '18,000' });
}
