import { PastVisitsScreen } from './PastVisitsScreen';
import { buildCompletedVisit } from '../../../test/factories/visits';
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
