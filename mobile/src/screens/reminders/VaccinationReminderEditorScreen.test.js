import { screen, waitFor } from '@testing-library/react-native';

import { VaccinationReminderEditorScreen } from './VaccinationReminderEditorScreen';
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
  const { user } = await renderScreen(VaccinationReminderEditorScreen, { services });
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

it.each([
  ['07:00', /This appointment has already passed/],
  ['08:30', /The time for this reminder has already passed/],
])('at %s warns that no notification would be delivered', async (time, expectedText) => {
  await enterAppointment(time);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
