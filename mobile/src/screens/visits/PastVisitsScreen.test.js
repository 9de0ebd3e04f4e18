import { screen } from '@testing-library/react-native';

import { PastVisitsScreen } from './PastVisitsScreen';
import { buildCompletedVisit, buildVisit } from '../../../test/factories/visits';
import { renderVisitScreen } from '../../../test/renderVisitScreen';

afterEach(() => jest.useRealTimers());

it('opens a past visit', async () => {
  const visit = buildCompletedVisit();
  const { pressButton, getCurrentRoute } = await renderVisitScreen(PastVisitsScreen, {
    visits: [visit],
  });

  await pressButton(/Dr. Aylin Demir/);

  expect(getCurrentRoute()).toEqual({ name: 'Visit', params: { id: visit.id } });
});

it.each([
  ['partner', 'Cancelled'],
  ['slotUnavailable', 'Not booked'],
  ['notEnded', 'No summary'],
])('labels cancellationReason=%s as "%s"', async (cancellationReason, expectedLabel) => {
  const visit = buildVisit({ status: 'cancelled', cancellationReason });

  await renderVisitScreen(PastVisitsScreen, { visits: [visit] });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
