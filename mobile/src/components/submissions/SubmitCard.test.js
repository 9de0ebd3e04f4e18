import { screen } from '@testing-library/react-native';

import { SubmitCard } from './SubmitCard';
import { pressButton } from '../../../test/accessActions';
import { addDraftFile } from '../../../test/factories/submissions';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

it('asks before a new submission replaces the draft', async () => {
  const services = await launchSignedInServices();
  await addDraftFile(services);
  await addDraftFile(services);
  const { user } = await renderScreen(SubmitCard, { services });

  await pressButton(user, 'Take photo');

  expect(screen.getByText('Your draft with 2 pages will be deleted.')).toBeOnTheScreen();
  expect(services.submissionDraft.store.getState().files).toHaveLength(2);
});
