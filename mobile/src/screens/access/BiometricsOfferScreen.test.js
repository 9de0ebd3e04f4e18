import { BiometricsOfferScreen } from './BiometricsOfferScreen';
import { findHeading } from '../../../test/accessActions';
import { createFaceIdAdapters } from '../../../test/accessScenarios';
import { launchServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

it("names the phone's biometric method", async () => {
  const services = await launchServices(createFaceIdAdapters());

  await renderScreen(BiometricsOfferScreen, { services });

  expect(await findHeading('Unlock with Face ID')).toBeVisible();
});
