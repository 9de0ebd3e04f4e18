import { waitFor } from '@testing-library/react-native';

import {
  addEntry,
  buildAttachment,
  buildRevision,
  buildVersion,
  editEntry,
  getEntry,
  mergeVersions,
  storeAttachment,
} from '../../../test/factories/record';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { SELF_PERSON_ID } from '../../domain/record/entries';

const SELF = { kind: 'person', id: SELF_PERSON_ID };

let services;

beforeEach(async () => {
  services = await launchSignedInServices();
});

const listVersionIds = (entry) => entry.versions.map(({ id }) => id);

const mergeRemoteEdit = (entry, fields) =>
  mergeVersions(
    services,
    [buildVersion(entry.kind, { ...entry.value, ...fields }, { entryId: entry.id })],
    listVersionIds(entry),
  );

const listStrengths = (medicine) => medicine.versions.map(({ value }) => value.strength).sort();

const failNextWrite = () =>
  jest.spyOn(services.adapters.database, 'writeRows').mockRejectedValueOnce(new Error('disk full'));

describe('saving', () => {
  it('keeps the record across a restart', async () => {
    await editEntry(services, await addEntry(services, 'medicine'), { strength: '20 mg' });
    const snapshot = await services.record.getSnapshot();

    const { record } = await restartServices(services);

    expect(await record.getSnapshot()).toEqual(snapshot);
  });

  it('supersedes the version that the editor opened', async () => {
    const medicine = await addEntry(services, 'medicine');

    const editedMedicine = await editEntry(services, medicine, { strength: '20 mg' });

    expect(listStrengths(editedMedicine)).toEqual(['20 mg']);
    expect((await services.record.getSnapshot()).supersededIds).toEqual(listVersionIds(medicine));
  });

  it('keeps a version that arrived while the editor was open', async () => {
    const medicine = await addEntry(services, 'medicine');
    await mergeRemoteEdit(medicine, { strength: '5 mg' });

    const editedMedicine = await editEntry(services, medicine, { strength: '20 mg' });

    expect(editedMedicine.isConflicted).toBe(true);
    expect(listStrengths(editedMedicine)).toEqual(['20 mg', '5 mg']);
  });

  it('combines its change with that of another field that arrived while the editor was open', async () => {
    const medicine = await addEntry(services, 'medicine');
    await mergeVersions(
      services,
      [buildRevision(medicine.versions[0], { notes: 'With food' })],
      listVersionIds(medicine),
    );

    const editedMedicine = await editEntry(services, medicine, { strength: '20 mg' });

    expect(editedMedicine).toMatchObject({
      value: { strength: '20 mg', notes: 'With food' },
      isConflicted: false,
    });
  });

  it("labels a version with the phone's name", async () => {
    await services.deviceName.saveName('Kitchen tablet');

    expect((await addEntry(services, 'medicine')).versions).toMatchObject([
      { deviceName: 'Kitchen tablet' },
    ]);
  });

  it('keeps 100 superseded ids in one row', async () => {
    let medicine = await addEntry(services, 'medicine');
    for (let count = 0; count < 101; count += 1)
      medicine = await editEntry(services, medicine, { strength: `${count} mg` });

    expect(await services.storage.listRowIds('recordSupersededIds/entries')).toHaveLength(2);
  });

  it('restores an entry that was deleted while the editor was open', async () => {
    const medicine = await addEntry(services, 'medicine');
    await mergeVersions(services, [], listVersionIds(medicine));

    const editedMedicine = await editEntry(services, medicine, { strength: '20 mg' });

    expect(listStrengths(editedMedicine)).toEqual(['20 mg']);
  });

  it('adds no version for an unchanged value', async () => {
    const medicine = await addEntry(services, 'medicine');

    expect(await editEntry(services, medicine, {})).toBe(medicine);
  });

  it('rejects an entry whose person does not exist', async () => {
    await expect(addEntry(services, 'medicine', { personId: 'deleted' })).rejects.toMatchObject({
      code: 'record_reference_missing',
    });
  });

  it('keeps the previous state when the write fails', async () => {
    const medicine = await addEntry(services, 'medicine');
    const snapshot = await services.record.getSnapshot();
    failNextWrite();

    await expect(editEntry(services, medicine, { strength: '20 mg' })).rejects.toMatchObject({
      code: 'storage_write_failed',
    });

    expect(await services.record.getSnapshot()).toEqual(snapshot);
  });

  it('leaves no name, medicine or file content in the raw rows and files', async () => {
    const person = await addEntry(services, 'person', { name: 'Wilhelmine', allergies: 'Peanuts' });
    await addEntry(services, 'medicine', { personId: person.id, name: 'Budesonide' });
    const attachment = await storeAttachment(services, 'Diagnosis', { name: 'Pulmonology.pdf' });
    await addEntry(services, 'document', { title: 'Spirometry', attachments: [attachment] });

    const { database, files } = services.adapters;
    const rawText = [
      ...[...database.rows.values()].flatMap(({ payload, ...keys }) => [
        JSON.stringify(keys),
        payload,
      ]),
      ...[...files.storedFiles].flat(),
    ]
      .map((content) => Buffer.from(content).toString('latin1'))
      .join('\n');

    expect(rawText).toContain(attachment.id);
    expect(rawText).not.toMatch(/Wilhelmine|Peanuts|Budesonide|Diagnosis|Pulmonology|Spirometry/);
  });
});

describe('self', () => {
  it('is prefilled from the contract without a stored version', () => {
    expect(getEntry(services, SELF)).toMatchObject({
      value: { name: 'Erika Mustermann', birthDate: '1984-06-14', relation: 'self' },
      versions: [],
    });
  });

  it('takes the edit of another phone without a conflict', async () => {
    await mergeRemoteEdit(getEntry(services, SELF), { allergies: 'Penicillin' });

    expect([...services.record.store.getState().entries.person.values()]).toMatchObject([
      { value: { allergies: 'Penicillin' }, isConflicted: false },
    ]);
  });

  it('keeps its edit across a restart', async () => {
    await editEntry(services, getEntry(services, SELF), { name: 'Erika' });

    const restartedServices = await restartServices(services);
    await restartedServices.record.waitUntilLoaded();

    expect(getEntry(restartedServices, SELF).value.name).toBe('Erika');
  });
});

describe('deleting a person', () => {
  let person;

  beforeEach(async () => {
    person = await addEntry(services, 'person');
    const personId = person.id;
    const medicine = await addEntry(services, 'medicine', { personId });
    const plan = await addEntry(services, 'plan', { personId });
    await addEntry(services, 'schedule', { personId, medicineId: medicine.id, planId: plan.id });
    await addEntry(services, 'document', {
      personId,
      attachments: [await storeAttachment(services)],
    });
  });

  it('deletes their entries and files', async () => {
    await services.record.deleteEntries('person', [person.id]);

    expect((await services.record.getSnapshot()).versions).toMatchObject([{ kind: 'deletion' }]);
    expect(services.adapters.files.storedFiles.size).toBe(0);
  });

  it('deletes their log in every month, and that of nobody else', async () => {
    await addEntry(services, 'intake', { personId: person.id, date: '2020-03-02' });
    const otherMark = await addEntry(services, 'intake', { date: '2020-03-02' });
    const { record } = await restartServices(services);

    await record.deleteEntries('person', [person.id]);

    await waitFor(async () =>
      expect((await record.getSnapshot('log-2020-03')).versions).toEqual(otherMark.versions),
    );
  });

  it('deletes nothing when the write fails', async () => {
    failNextWrite();

    await expect(services.record.deleteEntries('person', [person.id])).rejects.toThrow();

    const { record } = await restartServices(services);
    expect((await record.getSnapshot()).versions).toHaveLength(5);
    expect(services.adapters.files.storedFiles.size).toBe(1);
  });
});

describe('resolving a conflict', () => {
  it('replaces all opened versions with a new version of the chosen value', async () => {
    const original = await addEntry(services, 'medicine');
    await mergeRemoteEdit(original, { strength: '5 mg' });
    const conflicted = await editEntry(services, original, { strength: '20 mg' });
    const chosenOption = conflicted.disputes[0].options[1];

    await services.record.resolveConflict(conflicted, [1]);

    const { versions } = getEntry(services, original);
    expect(versions).toMatchObject([{ value: chosenOption.value }]);
    expect(listVersionIds(conflicted)).not.toContain(versions[0].id);
  });
});

describe('merging', () => {
  it('keeps an edit that starts during the merge', async () => {
    await services.record.waitUntilLoaded();
    await Promise.all([
      mergeVersions(services, [buildVersion('vaccination')]),
      addEntry(services, 'medicine'),
    ]);

    const { versions } = await services.record.getSnapshot();
    expect(versions.map((version) => version.kind)).toEqual(['vaccination', 'medicine']);
  });

  it('notifies listeners of an edit but not a merge', async () => {
    const listener = jest.fn();
    services.record.subscribeToEdits(listener);

    await addEntry(services, 'medicine');
    await mergeVersions(services, [buildVersion('vaccination')]);

    expect(listener.mock.calls).toEqual([[{ partition: 'entries' }]]);
  });

  it('counts an edit but not a merge', async () => {
    await addEntry(services, 'medicine');
    await mergeVersions(services, [buildVersion('vaccination')]);

    expect(services.record.store.getState().partitions.entries.editCount).toBe(1);
  });

  it('lists a merged attachment as missing until its file is saved', async () => {
    const attachment = buildAttachment();
    const listMissingFileIds = () => [...services.record.store.getState().missingFileIds];

    await mergeVersions(services, [buildVersion('document', { attachments: [attachment] })]);
    expect(listMissingFileIds()).toEqual([attachment.id]);

    await services.record.saveMissingFile(attachment.id, new Uint8Array(40));
    expect(listMissingFileIds()).toEqual([]);
  });
});
