import { act, screen } from '@testing-library/react-native';

import { addEntry } from '../../../test/factories/record';
import { addReminder, buildVaccinationReminder } from '../../../test/factories/reminders';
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
    await pressButtons(user, /^Vaccination appointment/);

    expect(screen.getByText('Who is it for?')).toBeOnTheScreen();
  });

  it('returns to the list after a reminder is deleted', async () => {
    await addReminder(services, buildVaccinationReminder());
    const user = await openReminders();
    await pressButtons(user, /1 h before/);

    await pressButtons(user, 'Delete reminder');
    await pressButtons(user, 'Delete');

    expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
  });
});

describe('from the record', () => {
  it('fills in a vaccination reminder from the next due date', async () => {
    await addEntry(services, 'vaccination', { nextDue: '2090-03-02' });

    await openRecord(services, /^Erika/, /Tetanus/, /^Add reminder/, 'Save');

    expect(await screen.findByText('Tetanus vaccination')).toBeOnTheScreen();
    expect(services.adapters.notifications.requests.map(({ trigger }) => trigger)).toEqual([
      { type: 'date', timestamp: new Date('2090-03-02T08:00').getTime() },
    ]);
  });
});
