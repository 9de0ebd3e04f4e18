import { act, screen } from '@testing-library/react-native';

import { addEntry, buildPlanItem } from '../../../test/factories/record';
import { addMedicationReminder } from '../../../test/factories/reminders';
import { NOTIFICATION_PERMISSIONS } from '../../../test/fakes/notifications';
import { launchSignedInServices } from '../../../test/launchServices';
import { openRecord, pressButtons } from '../../../test/recordScreens';
import { renderApp } from '../../../test/renderApp';
import { EMPTY_ENTRIES } from '../../domain/record/entries';

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:04'), advanceTimers: true });
  services = await launchSignedInServices();
});

afterEach(() => jest.useRealTimers());

describe('from Home', () => {
  async function openReminders() {
    const user = await renderApp(services);
    await pressButtons(user, 'All reminders');
    return user;
  }

  it('asks for a person first while the record has none', async () => {
    await services.record.waitUntilLoaded();
    const user = await openReminders();
    await act(async () => services.record.store.setState({ entries: EMPTY_ENTRIES }));

    await pressButtons(user, 'Add reminder');
    await pressButtons(user, /^Medication/);

    expect(screen.getByText('Who is it for?')).toBeOnTheScreen();
  });

  it('selects a medicine that is added from the reminder editor', async () => {
    const user = await openReminders();
    await pressButtons(user, 'Add reminder', /^Medication/, 'Medicine: Add medicine');
    await user.paste(await screen.findByLabelText('Name'), 'Ibuprofen');

    await pressButtons(user, 'Save');

    expect(await screen.findByRole('button', { name: 'Medicine: Ibuprofen' })).toBeOnTheScreen();
  });

  it('returns to the list after a reminder is deleted', async () => {
    await addMedicationReminder(services);
    const user = await openReminders();
    await pressButtons(user, /daily 08:00/);

    await pressButtons(user, 'Delete reminder');
    await pressButtons(user, 'Delete');

    expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
  });
});

describe('from the record', () => {
  it('warns on the plan when notifications are denied for its reminder', async () => {
    services.adapters.notifications.permission = NOTIFICATION_PERMISSIONS.denied;
    const medicine = await addEntry(services, 'medicine');
    await addEntry(services, 'plan', {
      items: [buildPlanItem({ medicineId: medicine.id, times: ['07:00'] })],
    });
    const user = await openRecord(services, /^Erika/, /^Medication plans/, /Cetirizine/);

    await user.press(screen.getByRole('switch', { name: 'Reminder for Cetirizine 10 mg' }));

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  it('fills in a vaccination reminder from the next due date', async () => {
    await addEntry(services, 'vaccination', { nextDue: '2090-03-02' });

    await openRecord(services, /^Erika/, /Tetanus/, /^Add reminder/, 'Save');

    expect(await screen.findByText('Tetanus vaccination')).toBeOnTheScreen();
    expect(services.adapters.notifications.requests.map(({ trigger }) => trigger)).toEqual([
      { type: 'date', timestamp: new Date('2090-03-02T08:00').getTime() },
    ]);
  });
});
