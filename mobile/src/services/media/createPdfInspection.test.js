import { INSPECTION_TIMEOUT_MS, createPdfInspection } from './createPdfInspection';

let inspection;

const listRequests = () => inspection.store.getState().requests;

beforeEach(() => {
  jest.useFakeTimers();
  inspection = createPdfInspection();
});

afterEach(() => jest.useRealTimers());

it('resolves each of two concurrent requests with its own page count', async () => {
  const pageCounts = ['file:///a.pdf', 'file:///b.pdf'].map(inspection.countPages);

  listRequests()[1].resolve(5);
  listRequests()[0].resolve(2);

  expect(await Promise.all(pageCounts)).toEqual([2, 5]);
});

it('removes a request as soon as the viewer responds', async () => {
  const pageCount = inspection.countPages('file:///a.pdf');

  listRequests()[0].resolve(2);
  await pageCount;

  expect(listRequests()).toEqual([]);
});

it('rejects after INSPECTION_TIMEOUT_MS without a response', async () => {
  const pageCount = inspection.countPages('file:///a.pdf');

  jest.advanceTimersByTime(INSPECTION_TIMEOUT_MS);

  await expect(pageCount).rejects.toMatchObject({ code: 'pdf_damaged' });
});
