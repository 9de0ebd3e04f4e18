import { addEntry, buildValue, storeAttachment } from '../../../test/factories/record';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';

let services;
let person;
let draft;

const countStoredFiles = () => services.adapters.files.storedFiles.size;
const findDraftAfterRestart = async () =>
  (await restartServices(services)).recordDrafts.findDraft(draft.route);
const submitDraft = () =>
  services.recordDrafts.submitDraft(draft.id, { kind: 'document', value: draft.values });

beforeEach(async () => {
  services = await launchSignedInServices();
  person = await addEntry(services, 'person');
  draft = {
    id: 'draft',
    route: { name: 'XrayEditor', params: { personId: person.id } },
    section: 'xray',
    values: buildValue('document', {
      personId: person.id,
      attachments: [await storeAttachment(services)],
    }),
    openedVersions: [],
    isChanged: true,
  };
  await services.recordDrafts.saveDraft(draft);
});

it('keeps a draft and its file across a restart', async () => {
  expect(await findDraftAfterRestart()).toEqual(draft);
  expect(countStoredFiles()).toBe(1);
});

it('does not offer a draft for another person', () => {
  expect(
    services.recordDrafts.findDraft({ ...draft.route, params: { personId: 'self' } }),
  ).toBeUndefined();
});

it('deletes the file of a discarded draft', async () => {
  await services.recordDrafts.deleteDraft(draft.id);

  expect(countStoredFiles()).toBe(0);
});

it('replaces a submitted draft with its entry, which keeps the file', async () => {
  await submitDraft();

  expect(await findDraftAfterRestart()).toBeUndefined();
  expect(countStoredFiles()).toBe(1);
});

it('keeps the draft when its entry cannot be saved', async () => {
  jest.spyOn(services.adapters.database, 'writeRows').mockRejectedValueOnce(new Error('disk full'));

  await expect(submitDraft()).rejects.toMatchObject({ code: 'storage_write_failed' });

  expect(await findDraftAfterRestart()).toEqual(draft);
});

it('deletes the drafts of a deleted person', async () => {
  await services.recordDrafts.deleteEntryWithDrafts(person);

  expect(await findDraftAfterRestart()).toBeUndefined();
  expect(countStoredFiles()).toBe(0);
});
