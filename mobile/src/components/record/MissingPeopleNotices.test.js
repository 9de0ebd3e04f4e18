import { screen } from '@testing-library/react-native';

import { MissingPeopleNotices } from './MissingPeopleNotices';
import { addEntry } from '../../../test/factories/record';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

let services;
let person;

beforeEach(async () => {
  services = await launchSignedInServices();
  person = await addEntry(services, 'person');
  await addEntry(services, 'medicine', { personId: person.id, name: 'Insulin' });
});

async function renderWithDamagedPerson() {
  services.adapters.database.rows.get(`recordSchedule/${person.id}`).payload[30] ^= 1;
  return renderScreen(MissingPeopleNotices, { services: await restartServices(services) });
}

it('shows nothing while every entry has its person', async () => {
  await renderScreen(MissingPeopleNotices, { services });

  expect(screen.queryByText(/Insulin/)).toBeNull();
});

it('names the entries of an unreadable person', async () => {
  await renderWithDamagedPerson();

  expect(await screen.findByText(/Insulin/)).toBeVisible();
});

it("opens the editor under the unreadable person's id", async () => {
  const { user, getCurrentRoute } = await renderWithDamagedPerson();

  await user.press(await screen.findByText('Enter their details'));

  expect(getCurrentRoute()).toMatchObject({ name: 'PersonEditor', params: { entryId: person.id } });
});
