import { screen } from '@testing-library/react-native';

import { UnsentNotice } from './UnsentNotice';
import { queueSubmission } from '../../../test/factories/submissions';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';

let services;

const renderNotice = () => renderScreen(() => <UnsentNotice count={1} />, { services });

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('explains that the upload limit delays a submission', async () => {
  services.adapters.server
    .onPost('/submissions')
    .reply(429, { code: 'upload_limit_exceeded' }, { 'retry-after': '600' });
  await queueSubmission(services);

  await renderNotice();

  expect(await screen.findByText(/daily upload limit.* from \d+ \w+.* at \d\d:\d\d/)).toBeVisible();
});

it('appears on Home for a queued submission', async () => {
  services.adapters.server.onPost('/submissions').reply(503);
  await queueSubmission(services);

  await renderScreen(HomeScreen, { services });

  expect(screen.getByText('1 submission isn’t sent yet')).toBeVisible();
});
