import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { openRecord } from '../../../test/recordScreens';
import { updateEntries } from '../../domain/record/entries';

it('offers to add the first entry of an empty list', async () => {
  await openRecord(await launchSignedInServices(), /Erika/, /X-rays/);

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

  await openRecord(services, /Erika/, /Doctor’s letters/);

  const mountedRowCount = screen.getAllByText(/^Letter \d+$/).length;
  expect(mountedRowCount).toBeGreaterThan(10);
  expect(mountedRowCount).toBeLessThan(30);
});
