import { pressRow } from './app.mjs';
import { openPerson, openSection } from './record.mjs';

export async function openCareLog(page, name) {
  await openPerson(page, name);
  await pressRow(page, 'careLog.title');
}

export async function openMedicine(page, personName, medicineName) {
  await openPerson(page, personName);
  await openSection(page, 'medicine');
  await page.getByRole('button', { name: new RegExp(`^${medicineName}`) }).click();
}
