import { waitFor } from '@testing-library/react-native';

import { VALUE_DESCRIBERS, readText } from '../../../test/describeFrozenPhone';
import {
  FROZEN_STATEMENT_ID,
  connectPhone,
  freezeDate,
  launchFrozenPhone,
  readExpectedState,
} from '../../../test/frozenPhones';
import { deriveVersionId, toVersionId } from '../../domain/record/versionIds';

beforeEach(freezeDate);

afterEach(() => jest.useRealTimers());

describe('the local data of phone B', () => {
  const expected = readExpectedState('phoneB');
  let phone;

  beforeEach(async () => {
    phone = await launchFrozenPhone('phoneB');
  });

  it('keeps the session', () => {
    expect(phone.session.store.getState()).toMatchObject({
      status: 'signedIn',
      account: { givenName: 'Erika' },
    });
  });

  it('unlocks with the PIN', () => {
    expect(phone.lock.store.getState()).toMatchObject({ hasPin: true, status: 'unlocked' });
  });

  it('keeps the preferences', () => {
    expect(phone.preferences.store.getState()).toMatchObject({
      language: 'en',
      theme: 'dark',
      isCrashReportingEnabled: true,
    });
  });

  it('keeps the flags', () => {
    expect(phone.flags.store.getState()).toEqual({
      biometricUnlock: true,
      mailboxSuggestionDismissed: true,
    });
  });

  it('keeps the editor drafts', () => {
    const expectedDrafts = expected.editorDrafts.map(({ openedVersionIds, ...draft }) => ({
      ...draft,
      values: VALUE_DESCRIBERS.plan(draft.values),
      openedVersions: openedVersionIds.map((id) => ({
        id: deriveVersionId(toVersionId(id), 'plan'),
      })),
    }));

    const { drafts } = phone.recordDrafts.store.getState();
    expect(drafts.filter(({ section }) => section !== 'schedule')).toMatchObject(expectedDrafts);
  });

  it("keeps the changed item of the plan's draft as the draft of its schedule", () => {
    const { drafts } = phone.recordDrafts.store.getState();

    const scheduleDrafts = drafts.filter(({ section }) => section === 'schedule');

    expect(scheduleDrafts).toHaveLength(1);
    expect(scheduleDrafts[0].values.doseRows[0]).toMatchObject({
      time: '08:00',
      amounts: ['3 puffs'],
    });
  });

  it("keeps the photo of a new entry's draft", async () => {
    const { drafts } = phone.recordDrafts.store.getState();
    const { values } = drafts.find(({ section }) => section === 'medicine');

    expect(await readText(phone, values.attachments[0])).toBe('Ibuprofen pack');
  });

  it('keeps the submission draft', () => {
    expect(phone.submissionDraft.store.getState()).toMatchObject(expected.submissionDraft);
  });

  it('keeps the page of the submission draft', async () => {
    const { files } = phone.submissionDraft.store.getState();

    expect(await readText(phone, files[0])).toBe('School certificate');
  });

  it('keeps the upload queue', () => {
    expect(phone.uploadQueue.store.getState().submissions).toEqual(
      expected.uploadQueue.map((submission) => ({ ...submission, wasAttempted: true })),
    );
  });

  it('sends the queued submission with its bytes', async () => {
    await connectPhone(phone);

    const uploads = phone.adapters.server.history.post.filter(({ url }) => url === '/submissions');
    expect(uploads).toHaveLength(1);
    const formData = uploads[0].data;
    expect(Object.fromEntries(formData)).toMatchObject({
      id: expected.uploadQueue.find(({ status }) => status === 'queued').id,
      type: 'invoice',
      foreign: 'true',
      note: 'Treatment in Zürich',
    });
    expect(await Promise.all(formData.getAll('pages').map((page) => page.text()))).toEqual([
      'Dentist invoice, page 1',
      '%PDF-1.4 Zahnärztin.pdf %%EOF',
    ]);
  });

  it('sends the pending read receipt', async () => {
    const { pushGateway, server } = phone.adapters;
    await connectPhone(phone);

    pushGateway.emit({ type: 'ready' });

    await waitFor(() =>
      expect(server.history.patch).toMatchObject([{ url: `/statements/${FROZEN_STATEMENT_ID}` }]),
    );
  });
});
