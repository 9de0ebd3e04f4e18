import { screen, waitFor } from '@testing-library/react-native';

import { SubmitDetailsScreen } from './SubmitDetailsScreen';
import { SubmitReviewScreen } from './SubmitReviewScreen';
import { fillFields, pressButton } from '../../../test/accessActions';
import { addDraftFile } from '../../../test/factories/submissions';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

let services;

const getDraft = () => services.submissionDraft.store.getState();
const waitForStoredInput = () =>
  waitFor(() => expect(getDraft().detailsInput).toEqual({ amountCents: '184.20' }));

describe('after a kill with unsaved input', () => {
  beforeEach(async () => {
    services = await launchSignedInServices();
    await addDraftFile(services);
    const { user } = await renderScreen(SubmitDetailsScreen, { services });
    await fillFields(user, { Amount: '184.20' });
    await waitForStoredInput();
    screen.unmount();
    services = await restartServices(services);
  });

  it('the review leads back to the form', async () => {
    const { user, getCurrentRoute } = await renderScreen(SubmitReviewScreen, { services });

    await pressButton(user, 'Continue');

    expect(getCurrentRoute().name).toBe('SubmitDetails');
  });

  it('the form saves the restored input', async () => {
    const { user } = await renderScreen(SubmitDetailsScreen, { services });

    await pressButton(user, 'Save');

    await waitFor(() => expect(getDraft().detailsInput).toEqual({}));
    expect(getDraft().details).toEqual({ amountCents: 18420 });
  });
});
