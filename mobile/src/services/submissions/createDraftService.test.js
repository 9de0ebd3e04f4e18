import {
  addDraftFile,
  buildSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';

let services;

const getDraft = () => services.submissionDraft.store.getState();
const getQueue = () => services.uploadQueue.store.getState().submissions;
const sendDraft = () => services.submissionDraft.sendDraft({ note: '' });

beforeEach(async () => {
  services = await launchSignedInServices();
  services.adapters.network.emit(false);
});

it('restores the draft after a kill', async () => {
  const file = await addDraftFile(services);
  await services.submissionDraft.setNote('Holiday');

  services = await restartServices(services);

  expect(getDraft()).toMatchObject({ note: 'Holiday', files: [file] });
});

it('keeps the other pages when a file exceeds the page limit', async () => {
  const file = await addDraftFile(services);

  await expect(addDraftFile(services, 'pdf', { pageCount: 20 })).rejects.toThrow('MAX_PAGE_COUNT');

  expect(getDraft().files).toEqual([file]);
});

it('deletes the files of a discarded draft', async () => {
  await addDraftFile(services);

  await services.submissionDraft.discardDraft();

  expect(await services.storage.listFileIds()).toEqual([]);
});

it('clears the foreign flag for a contract document', async () => {
  await services.submissionDraft.setForeign(true);

  await services.submissionDraft.setType('contractDoc');

  expect(getDraft().foreign).toBe(false);
});

it('queues one submission when the draft is sent twice', async () => {
  await addDraftFile(services);

  await Promise.all([sendDraft(), sendDraft()]);

  expect(getQueue()).toHaveLength(1);
});

it('keeps the draft when the queue cannot be written', async () => {
  const file = await addDraftFile(services);
  jest.spyOn(services.adapters.database, 'writeRows').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(sendDraft()).rejects.toMatchObject({ code: 'storage_write_failed' });

  expect(getDraft().files).toEqual([file]);
});

describe('the copy of a rejected submission', () => {
  const { id } = buildSubmission();

  beforeEach(async () => {
    services.adapters.network.emit(true);
    await serveSubmissions(services, [buildSubmission({ id, status: 'rejected' })]);
    await services.submissionDraft.copySubmission(
      services.submissionRows.store.getState().rowsById.get(id),
    );
    services.adapters.network.emit(false);
    await sendDraft();
  });

  it('replaces it under a new id', () => {
    const [submission] = getQueue();

    expect(submission.id).not.toBe(id);
    expect(submission.replacesId).toBe(id);
  });

  it('has its pages', async () => {
    const [{ files }] = getQueue();

    expect(await services.storage.readFile(files[0])).toEqual(new Uint8Array([1, 2, 3]));
  });
});
