import { screen, waitFor } from '@testing-library/react-native';

import { addEntry, listValues, storeAttachment } from '../../../../test/factories/record';
import { addReminder, buildVaccinationReminder } from '../../../../test/factories/reminders';
import { launchSignedInServices } from '../../../../test/launchServices';
import { pickDateOrTime } from '../../../../test/pickDateOrTime';
import { openRecord, pressButtons } from '../../../../test/recordScreens';
import { renderApp } from '../../../../test/renderApp';

const NOTICE_TITLE = 'U9 check-up for Emil';
const U9_ROW = /^U9 check-up/;

let services;

const addChild = () =>
  addEntry(services, 'person', { name: 'Emil', birthDate: '2021-12-20' }, 'emil');
const openU9Sheet = () => openRecord(services, /^Emil/, U9_ROW, U9_ROW);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:00'), advanceTimers: true });
  services = await launchSignedInServices();
});

afterEach(() => jest.useRealTimers());

it('shows no check-up to a family without a child', async () => {
  await openRecord(services, /Erika/);

  expect(await screen.findByText('Medicines')).toBeOnTheScreen();
  expect(screen.queryByText(/check-up/i)).toBeNull();
});

describe('with a child whose U9 is due', () => {
  beforeEach(addChild);

  it('announces it on Home until the notice is closed', async () => {
    const user = await renderApp(services);
    await screen.findByText(NOTICE_TITLE);

    await pressButtons(user, 'Got it');

    await waitFor(() => expect(screen.queryByText(NOTICE_TITLE)).toBeNull());
  });

  it('marks it as done today', async () => {
    const user = await openU9Sheet();

    await pressButtons(user, 'Mark as done', 'Save');

    await waitFor(() =>
      expect(listValues(services, 'checkup')).toMatchObject([
        { name: 'U9', isDismissed: false, date: '2027-01-12' },
      ]),
    );
  });

  it('suggests no date for a check-up whose period is over', async () => {
    const user = await openRecord(services, /^Emil/, U9_ROW, /^U8 check-up/);

    await pressButtons(user, 'Mark as done', 'Save');

    await waitFor(() =>
      expect(listValues(services, 'checkup')).toMatchObject([{ name: 'U8', date: null }]),
    );
  });

  it('dismisses it', async () => {
    const user = await openU9Sheet();

    await pressButtons(user, /^Dismiss/);

    await waitFor(() =>
      expect(listValues(services, 'checkup')).toMatchObject([{ name: 'U9', isDismissed: true }]),
    );
  });

  it('undoes a dismissal', async () => {
    await addEntry(services, 'checkup', { personId: 'emil', isDismissed: true });
    const user = await openRecord(services, /^Emil/, /^J1 check-up/, U9_ROW);

    await pressButtons(user, 'Undo dismissal');

    await waitFor(() => expect(listValues(services, 'checkup')).toMatchObject([]));
  });

  it('asks before an undo deletes files', async () => {
    const attachments = [await storeAttachment(services)];
    await addEntry(services, 'checkup', { personId: 'emil', attachments });
    const user = await openRecord(services, /^Emil/, /^J1 check-up/, U9_ROW);

    await pressButtons(user, 'Remove “done” mark', 'Remove mark');

    await waitFor(() => expect(listValues(services, 'checkup')).toMatchObject([]));
  });

  it('adds an appointment for it', async () => {
    const user = await openU9Sheet();
    await pressButtons(user, 'Add appointment');
    await pickDateOrTime(user, /^Date/, '2027-02-01');

    await pressButtons(user, 'Save');

    await waitFor(() =>
      expect(listValues(services, 'reminder')).toMatchObject([
        { type: 'checkup', personId: 'emil', checkupName: 'U9' },
      ]),
    );
  });

  it('offers to end its appointment once it is done', async () => {
    const fields = { type: 'checkup', personId: 'emil', checkupName: 'U9', date: '2027-02-01' };
    await addReminder(services, buildVaccinationReminder(fields));
    const user = await openU9Sheet();

    await pressButtons(user, 'Mark as done', 'Save', 'End reminder');

    await waitFor(() =>
      expect(listValues(services, 'reminder')).toMatchObject([{ isActive: false }]),
    );
  });
});
