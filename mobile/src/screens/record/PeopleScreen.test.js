import { act, screen } from '@testing-library/react-native';

import { addEntry } from '../../../test/factories/record';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { pickDateOrTime } from '../../../test/pickDateOrTime';
import { openRecord, pressButtons } from '../../../test/recordScreens';
import { EMPTY_ENTRIES } from '../../domain/record/entries';

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('starts with the policyholder', async () => {
  await openRecord(services);

  expect(await screen.findByRole('button', { name: /Erika Mustermann/ })).toHaveTextContent(
    /You · no entries yet/,
  );
});

it('asks for the details of self on a phone without a contract', async () => {
  const user = await openRecord(services);
  act(() => services.record.store.setState({ entries: EMPTY_ENTRIES }));

  await pressButtons(user, 'Add your details');
  await user.paste(screen.getByLabelText('Name'), 'Deniz');
  await pickDateOrTime(user, /Date of birth/, '1992-09-21');
  await pressButtons(user, 'Save');

  expect(await screen.findByText('You · born 21 September 1992')).toBeOnTheScreen();
  expect((await services.record.getSnapshot()).versions).toMatchObject([{ entryId: 'self' }]);
});

it('marks a person with an overdue vaccination', async () => {
  await addEntry(services, 'vaccination', { nextDue: '2021-03-02' });

  await openRecord(services);

  expect(await screen.findByText('1 overdue')).toBeOnTheScreen();
});

it('finds an entry of a family member and opens it', async () => {
  const child = await addEntry(services, 'person');
  await addEntry(services, 'medicine', {
    personId: child.id,
    name: 'Hustenlöser',
    notes: 'After meals',
  });
  const user = await openRecord(services);

  await user.paste(screen.getByRole('searchbox'), 'LOSER');
  await pressButtons(user, /Hustenlöser/);

  expect(screen.getByText('After meals')).toBeOnTheScreen();
});

describe('an unreadable record', () => {
  let user;

  beforeEach(async () => {
    const { id } = await addEntry(services, 'medicine');
    services.adapters.database.rows.get(`recordEntries/${id}`).payload.fill(0);
    user = await openRecord(await restartServices(services));
  });

  it('links to support', async () => {
    await pressButtons(user, 'Contact support');

    expect(screen.getByRole('button', { name: /^Call us/ })).toBeOnTheScreen();
  });

  it('is an error and not an empty record', async () => {
    expect(await screen.findByText(/can’t be read. Nothing has been deleted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Erika/ })).not.toBeOnTheScreen();
  });
});
