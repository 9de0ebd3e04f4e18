import { screen } from '@testing-library/react-native';

import { PeopleScreen } from './PeopleScreen';
import { addEntry } from '../../../test/factories/record';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { pressButtons } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('starts with the policyholder', async () => {
  await renderScreen(PeopleScreen, { services });

  expect(await screen.findByRole('button', { name: /Erika Mustermann/ })).toHaveTextContent(
    /You · no entries yet/,
  );
});

it('marks a person with an overdue vaccination', async () => {
  await addEntry(services, 'vaccination', { nextDue: '2021-03-02' });

  await renderScreen(PeopleScreen, { services });

  expect(await screen.findByText('1 overdue')).toBeOnTheScreen();
});

describe('the search', () => {
  let medicine;

  beforeEach(async () => {
    const child = await addEntry(services, 'person');
    medicine = await addEntry(services, 'medicine', { personId: child.id, name: 'Hustenlöser' });
  });

  it('finds an entry of a family member', async () => {
    const { user } = await renderScreen(PeopleScreen, { services });

    await user.paste(screen.getByRole('searchbox'), 'LOSER');

    expect(await screen.findByRole('button', { name: /Hustenlöser/ })).toBeOnTheScreen();
  });

  it('opens a result', async () => {
    const { user, getCurrentRoute } = await renderScreen(PeopleScreen, { services });
    await user.paste(screen.getByRole('searchbox'), 'Husten');

    await pressButtons(user, /Hustenlöser/);

    expect(getCurrentRoute()).toEqual({
      name: 'Entry',
      params: { kind: 'medicine', entryId: medicine.id },
    });
  });
});

describe('an unreadable record', () => {
  beforeEach(async () => {
    const { database } = services.adapters;
    const { readRows } = database;
    jest.spyOn(database, 'readRows').mockImplementation(async (collection) => {
      if (collection === 'recordEntries') throw new Error('The read failed');
      return readRows(collection);
    });
    services = await restartServices(services);
  });

  it('links to support', async () => {
    const { user, getCurrentRoute } = await renderScreen(PeopleScreen, { services });

    await pressButtons(user, 'Contact support');

    expect(getCurrentRoute().name).toBe('Support');
  });

  it('shows an error instead of an empty record', async () => {
    await renderScreen(PeopleScreen, { services });

    expect(await screen.findByRole('button', { name: 'Contact support' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Erika/ })).not.toBeOnTheScreen();
  });
});
