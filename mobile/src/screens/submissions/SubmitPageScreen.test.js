import { waitFor } from '@testing-library/react-native';

import { SubmitPageScreen } from './SubmitPageScreen';
import { pressButton } from '../../../test/accessActions';
import { addDraftFile } from '../../../test/factories/submissions';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

it('moves the page one position earlier', async () => {
  const services = await launchSignedInServices();
  const firstFile = await addDraftFile(services);
  const secondFile = await addDraftFile(services);
  const { user } = await renderScreen(SubmitPageScreen, { services, params: { index: 1 } });

  await pressButton(user, 'Move earlier');

  await waitFor(() =>
    expect(services.submissionDraft.store.getState().files).toEqual([secondFile, firstFile]),
  );
});
