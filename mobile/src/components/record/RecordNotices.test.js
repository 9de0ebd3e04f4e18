import { screen, waitFor } from '@testing-library/react-native';

import { RecordNotices } from './RecordNotices';
import { addChildWithSchedule, listPairs } from '../../../test/factories/duplicatePeople';
import { addEntry, editEntry, getEntries, listValues } from '../../../test/factories/record';
import { addSchedule, editDosage } from '../../../test/factories/reminders';
import { launchSignedInServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { Screen } from '../Screen';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const NoticeScreen = () => (
  <Screen>
    <RecordNotices />
  </Screen>
);
const renderNotices = (services) => renderScreen(NoticeScreen, { services });
const waitUntilRemoved = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

describe('a deletion concurrent with an edit', () => {
  const TITLE = 'Mila is back in the record';
  const phones = {};
  let child;

  beforeEach(async () => {
    phones.deleting = await launchSyncedDevice();
    phones.editing = await launchSyncedDevice(phones.deleting.syncServer);
    await phones.deleting.deviceName.saveName('Hanna’s phone');
    child = await addChildWithSchedule(phones.deleting, 'mila');
    await syncDevices(phones.deleting, phones.editing);
  });

  const syncPhones = () => syncDevices(phones.deleting, phones.editing, phones.deleting);

  async function restoreChild() {
    await phones.deleting.record.deleteEntries('person', ['mila']);
    await addEntry(phones.editing, 'vaccination', { personId: 'mila' });
    await syncPhones();
  }

  it.each(['deleting', 'editing'])('names the deleting phone on the %s phone', async (role) => {
    await restoreChild();

    await renderNotices(phones[role]);

    expect(screen.getByText(TITLE)).toBeVisible();
    expect(screen.getByText(/Deleted on “Hanna’s phone”.*Everything has returned/)).toBeVisible();
  });

  it('names the owner of a medicine that returned', async () => {
    await phones.deleting.record.deleteEntries('medicine', [child.medicine.id]);
    await editEntry(phones.editing, child.medicine, { notes: 'With food' });
    await syncPhones();

    await renderNotices(phones.deleting);

    expect(screen.getByText('Cetirizine is back in the record of Mila')).toBeVisible();
  });

  it('counts the entries that could not return', async () => {
    await addEntry(phones.deleting, 'document', { personId: 'mila' });
    await restoreChild();

    await renderNotices(phones.deleting);

    expect(screen.getByText(/1 related entry or reminder could not return/)).toBeVisible();
  });

  it('ends on both phones when one keeps the child', async () => {
    await restoreChild();
    const { user } = await renderNotices(phones.editing);

    await pressButtons(user, 'Keep');
    await waitUntilRemoved(TITLE);
    screen.unmount();
    await syncDevices(phones.editing, phones.deleting);

    expect(listValues(phones.deleting, 'deletion')).toEqual([]);
    expect(listValues(phones.deleting, 'schedule')).toHaveLength(1);
  });

  it('counts the new entry before deleting again', async () => {
    await restoreChild();
    const { user } = await renderNotices(phones.deleting);

    await pressButtons(user, 'Delete again');

    expect(screen.getByText(/This also deletes:\s+• 1 vaccination/)).toBeVisible();
  });

  it('deletes the child again on both phones', async () => {
    await restoreChild();
    const { user } = await renderNotices(phones.deleting);

    await pressButtons(user, 'Delete again', 'Delete');
    await screen.findByText(/Mila.*deleted/);
    screen.unmount();
    await syncPhones();

    expect(getEntries(phones.editing).person.has('mila')).toBe(false);
    expect(listValues(phones.editing, 'deletion')).toMatchObject([{ isRestored: false }]);
  });
});

describe('two people with one name and date of birth', () => {
  async function openOffer(duplicateFields) {
    const services = await launchSignedInServices();
    await addChildWithSchedule(services, 'a', { person: { allergies: 'Penicillin' } });
    const duplicate = await addChildWithSchedule(services, 'b', duplicateFields);
    const view = await renderNotices(services);
    await pressButtons(view.user, 'Review and merge');
    return { ...view, services, duplicate };
  }

  it('previews the joined allergies and the shared medicine', async () => {
    await openOffer({ person: { allergies: 'Nuts' } });

    expect(screen.getByText(/Penicillin\s+Nuts/)).toBeVisible();
    expect(screen.getByText('Cetirizine 10 mg')).toBeVisible();
  });

  it('merges them', async () => {
    const { user, services } = await openOffer();

    await pressButtons(user, 'Merge');

    expect(await screen.findByText('Mila is now in the record once')).toBeVisible();
    expect(getEntries(services).person.has('b')).toBe(false);
  });

  it('keeps both when they are different people', async () => {
    const { user, services } = await openOffer();

    await pressButtons(user, 'They are different people');

    expect(await screen.findByText(/Both stay/)).toBeVisible();
    expect(listPairs(services)).toEqual([]);
  });

  it('shows both dosages instead of merging when they differ', async () => {
    await openOffer({ schedule: { amount: '2 tablets' } });

    expect(screen.getByText(/^1 tablet daily at 08:00/)).toBeVisible();
    expect(screen.getByText(/^2 tablets daily at 08:00/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Merge' })).toBeNull();
  });

  it('opens the chosen one of two dosages that differ', async () => {
    const { user, getCurrentRoute, duplicate } = await openOffer({
      schedule: { amount: '2 tablets' },
    });

    await user.press(screen.getByRole('button', { name: /2 tablets/ }));

    expect(getCurrentRoute()).toEqual({
      name: 'ScheduleEditor',
      params: { entryId: duplicate.schedule.id },
    });
  });

  it('says why allergies that are too long together cannot be merged', async () => {
    await openOffer({ person: { allergies: 'a'.repeat(1000) } });

    expect(screen.getByText(/the allergies are too long/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
  });
});

describe('a plan that one phone deletes', () => {
  const phones = {};
  let plan;
  let item;

  beforeEach(async () => {
    phones.deleting = await launchSyncedDevice();
    phones.editing = await launchSyncedDevice(phones.deleting.syncServer);
    plan = await addEntry(phones.deleting, 'plan');
    item = await addSchedule(phones.deleting, { planId: plan.id });
    await syncDevices(phones.deleting, phones.editing);
    await phones.deleting.record.deleteEntries('plan', [plan.id]);
  });

  it('says that its dosages stay stopped when another phone brings it back', async () => {
    await addSchedule(phones.editing, { planId: plan.id });
    await syncDevices(phones.deleting, phones.editing);

    await renderNotices(phones.editing);

    expect(screen.getByText(/dosages that ended with the plan stay stopped/)).toBeOnTheScreen();
  });

  it('disputes the stop of a dosage that another phone has changed', async () => {
    await editDosage(phones.editing, item, { amount: '2 tablets' });

    await syncDevices(phones.deleting, phones.editing);

    expect(getEntries(phones.editing).schedule.get(item.id).isConflicted).toBe(true);
  });
});
