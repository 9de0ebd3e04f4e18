import { screen, waitFor } from '@testing-library/react-native';

import { AppointmentEditorScreen } from './AppointmentEditorScreen';
import { buildVaccinationReminder } from '../../../test/factories/reminders';
import { launchSignedInServices } from '../../../test/launchServices';
import { pickDateOrTime } from '../../../test/pickDateOrTime';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:04'), advanceTimers: true });
  services = await launchSignedInServices();
  await services.record.waitUntilLoaded();
});

afterEach(() => jest.useRealTimers());

const listReminders = () => [...services.record.store.getState().entries.reminder.values()];

async function enterAppointment(time) {
  const { user } = await renderScreen(AppointmentEditorScreen, { services });
  await user.paste(screen.getByLabelText('Vaccine'), 'TBE');
  await pickDateOrTime(user, /^Date/, '2027-01-12');
  await pickDateOrTime(user, /^Time/, time);
  return user;
}

it('saves the appointment with the default lead time', async () => {
  const user = await enterAppointment('15:30');

  await pressButtons(user, 'Save');

  await waitFor(() =>
    expect(listReminders()).toMatchObject([
      {
        value: buildVaccinationReminder({
          vaccine: 'TBE',
          date: '2027-01-12',
          time: '15:30',
          leadMinutes: 60,
        }),
      },
    ]),
  );
});

it('refuses an appointment that has passed', async () => {
  await enterAppointment('07:00');

  expect(screen.getByText(/This appointment has already passed/)).toBeOnTheScreen();
});

it('names the time that replaces a lead time that has passed', async () => {
  await enterAppointment('08:44');

  expect(screen.getByText(/You’ll be reminded on 12 January, 08:14 instead/)).toBeOnTheScreen();
});

it('saves an appointment for any other visit', async () => {
  const params = { type: 'visit' };
  const { user } = await renderScreen(AppointmentEditorScreen, { services, params });
  await user.paste(screen.getByLabelText('What for'), 'Dentist');
  await pickDateOrTime(user, /^Date/, '2027-01-20');

  await pressButtons(user, 'Save');

  await waitFor(() =>
    expect(listReminders()).toMatchObject([{ value: { type: 'visit', title: 'Dentist' } }]),
  );
});
