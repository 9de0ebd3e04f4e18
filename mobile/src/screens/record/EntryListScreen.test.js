import { screen } from '@testing-library/react-native';

import { EntryListScreen } from './EntryListScreen';
import { buildEntry } from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';
import { SELF_PERSON_ID, updateEntries } from '../../domain/record/entries';

const renderList = (services, section) =>
  renderScreen(EntryListScreen, { services, params: { personId: SELF_PERSON_ID, section } });

it('offers to add the first entry of an empty list', async () => {
  await renderList(await launchSignedInServices(), 'xray');

  expect(screen.getByText('No X-rays yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add X-ray' })).toBeOnTheScreen();
});

it('mounts only the visible rows of a list of 5,000', async () => {
  const services = await launchSignedInServices();
  const savedEntries = Array.from({ length: 5000 }, (_, index) =>
    buildEntry('document', { title: `Letter ${index}` }),
  );
  services.record.store.setState(({ entries }) => ({
    entries: updateEntries(entries, { savedEntries }),
  }));

  await renderList(services, 'doctorLetter');

  const mountedRowCount = screen.getAllByText(/^Letter \d+$/).length;
  expect(mountedRowCount).toBeGreaterThan(10);
  expect(mountedRowCount).toBeLessThan(30);
});
