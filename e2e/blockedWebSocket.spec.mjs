import { openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { SAMPLE_EVENING_TIME, signInWithSampleRecord } from './support/record.mjs';
import { enableSync, restoreRecord } from './support/sync.mjs';

// Exceeds the longest interval between two polls.
const POLL_TIMEOUT_MS = 40_000;

const getDose = (page) => page.getByRole('checkbox', { name: /Cetirizine/ });

test('a dose marked on one phone shows on another whose WebSocket is blocked', async ({
  page,
  createDevice,
  createPolicyholder,
}) => {
  test.slow();
  const policyholder = await createPolicyholder();
  const { page: secondPage } = await createDevice();
  let blockedSocketCount = 0;
  await secondPage.routeWebSocket('**/events', (socket) => {
    blockedSocketCount += 1;
    return socket.close();
  });
  for (const device of [page, secondPage]) {
    await device.clock.setSystemTime(SAMPLE_EVENING_TIME);
  }
  await signInWithSampleRecord(page, policyholder);
  const syncKey = await enableSync(page);
  await pressButton(page, 'common.back');
  await openTab(page, 'Home');
  await signInWithSampleRecord(secondPage, policyholder);
  await restoreRecord(secondPage, syncKey);
  await expect(getDose(secondPage)).not.toBeChecked();

  await getDose(page).click();

  await expect(getDose(secondPage)).toBeChecked({ timeout: POLL_TIMEOUT_MS });
  expect(blockedSocketCount).toBeGreaterThan(0);
});
