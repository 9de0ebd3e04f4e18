import { screen, waitFor } from '@testing-library/react-native';

import { createStorage } from './storage/createStorage';
import { FORMAT_ROW, getLatestVersion } from './storage/runMigrations';
import { STORAGE_CACHES, STORAGE_MIGRATIONS } from './storageMigrations';
import { FROZEN_STATEMENT_ID, createFrozenAdapters, freezeDate } from '../../test/frozenPhones';
import { launchServices } from '../../test/launchServices';
import { renderApp } from '../../test/renderApp';
import { unlockTestDevice } from '../../test/signInTestAccount';

let services;

/** Runs one more migration, which changes nothing, and takes its version back so that the app opens. */
async function runEmptyMigration(adapters) {
  const version = getLatestVersion(STORAGE_MIGRATIONS);
  const migrations = [
    ...STORAGE_MIGRATIONS,
    { version: version + 1, buildChanges: async () => ({}) },
  ];
  const storage = createStorage({ ...adapters, migrations, caches: STORAGE_CACHES });
  await storage.open();
  await storage.commit({ puts: [{ ...FORMAT_ROW, value: { version } }] });
}

beforeEach(async () => {
  freezeDate();
  const adapters = await createFrozenAdapters('phoneB');
  await runEmptyMigration(adapters);
  services = await launchServices(adapters);
  await unlockTestDevice(services);
});

afterEach(() => jest.useRealTimers());

it("drops every cached query but the mailbox's", async () => {
  expect(await services.storage.listRowIds('cachedQueries')).toEqual([
    'tanstack-query-["mailbox"]',
    `tanstack-query-["statements","detail","${FROZEN_STATEMENT_ID}"]`,
    'tanstack-query-["statements","list",2027]',
    'tanstack-query-["statements","summary"]',
  ]);
});

it('drops every download but the statements', async () => {
  expect(await services.storage.listRowIds('downloads')).toEqual([
    `/statements/${FROZEN_STATEMENT_ID}/file`,
  ]);
});

it('leads from the mailbox to the PDF of an opened statement while offline', async () => {
  const user = await renderApp(services);
  await user.press(screen.getByRole('tab', { name: /Mailbox/ }));

  await user.press(await screen.findByRole('button', { name: /Benefit statement 1/ }));

  await waitFor(() => {
    const [pdfBytes] = services.adapters.files.temporaryFiles.values();
    expect(new TextDecoder().decode(pdfBytes)).toContain('"pageCount":2');
  });
});
