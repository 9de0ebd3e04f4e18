import { linkCoInsuredPersons, unlinkCoInsuredPerson } from './contractLinks';
import { buildCoInsuredPerson } from '../../../test/factories/account';
import { listPairs, mergeFirstPair } from '../../../test/factories/duplicatePeople';
import {
  addEntry,
  editEntry,
  getEntries,
  getEntry,
  listValues,
} from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';

jest.mock('@noble/hashes/argon2.js', () => require('../../../test/fakes/argon2'));

const MILA = buildCoInsuredPerson();
const MILA_FIELDS = { name: 'Mila', birthDate: MILA.birthDate, relation: 'child' };

const listChildren = (services) =>
  [...getEntries(services).person.values()].filter(({ id }) => id !== 'self');
const linkMila = ({ record }, person) =>
  linkCoInsuredPersons(record, [{ coInsured: MILA, personId: person?.id }]);

describe('on one phone', () => {
  let services;

  beforeEach(async () => {
    services = await launchSignedInServices();
  });

  it("adds a person with the contract's details", async () => {
    await linkMila(services);

    expect(listChildren(services)).toMatchObject([
      { value: { ...MILA_FIELDS, name: 'Mila Mustermann', coInsuredId: MILA.id } },
    ]);
  });

  it("keeps the insurer's id out of the unencrypted row ids", async () => {
    await linkMila(services);

    expect([...services.adapters.database.rows.keys()].join()).not.toContain(MILA.id);
  });

  it('adds a person once if asked twice', async () => {
    await Promise.all([linkMila(services), linkMila(services)]);

    expect(listChildren(services)).toHaveLength(1);
  });

  it('adds a person whose full name exceeds the limit under the given name', async () => {
    const coInsured = buildCoInsuredPerson({ surname: 'M'.repeat(100) });

    await linkCoInsuredPersons(services.record, [{ coInsured }]);

    expect(listChildren(services)[0].value.name).toBe('Mila');
  });

  it('links a person without changing their details', async () => {
    const person = await addEntry(services, 'person', MILA_FIELDS);

    await linkMila(services, person);

    expect(getEntry(services, person).value).toMatchObject({ name: 'Mila', coInsuredId: MILA.id });
  });

  it('keeps the link through an edit that began before it', async () => {
    const person = await addEntry(services, 'person', MILA_FIELDS);
    await linkMila(services, person);

    await editEntry(services, person, { allergies: 'Pollen' });

    expect(getEntry(services, person).value.coInsuredId).toBe(MILA.id);
  });

  it('undoes an addition by deleting the person', async () => {
    const { undo } = await linkMila(services);

    await undo();

    expect(listChildren(services)).toEqual([]);
  });

  it('undoes a link without deleting the person', async () => {
    const { undo } = await linkMila(services, await addEntry(services, 'person', MILA_FIELDS));

    await undo();

    expect(listChildren(services)).toMatchObject([{ value: { coInsuredId: null } }]);
  });

  it('keeps the entries of an added person when the addition is undone', async () => {
    const { personIds, undo } = await linkMila(services);
    await addEntry(services, 'medicine', { personId: personIds[0] });

    await undo();

    expect(listValues(services, 'medicine')).toHaveLength(1);
  });

  it("does not reuse a deleted person's id", async () => {
    const { personIds, undo } = await linkMila(services);
    await undo();

    expect((await linkMila(services)).personIds).not.toEqual(personIds);
  });

  it('keeps the link when its person is merged into one who was unlinked', async () => {
    await linkMila(services, await addEntry(services, 'person', MILA_FIELDS, 'a'));
    await unlinkCoInsuredPerson(services.record, MILA.id);
    await linkMila(services);

    await mergeFirstPair(services);

    expect(listChildren(services)).toMatchObject([{ id: 'a', value: { coInsuredId: MILA.id } }]);
  });

  it('does not offer to merge a linked person with a twin', async () => {
    await addEntry(services, 'person', { ...MILA_FIELDS, name: 'Nele' });

    await linkMila(services);

    expect(listPairs(services)).toEqual([]);
  });
});

describe('on two phones', () => {
  let first;
  let second;

  beforeEach(async () => {
    first = await launchSyncedDevice();
    second = await launchSyncedDevice(first.syncServer);
  });

  it('creates one person from two additions', async () => {
    await linkMila(first);
    await linkMila(second);

    await syncDevices(first, second, first);

    expect(listChildren(first)).toMatchObject([{ isConflicted: false }]);
  });

  it("keeps one phone's edit over the other's later addition", async () => {
    await linkMila(first);
    await editEntry(first, listChildren(first)[0], { name: 'Mila', allergies: 'Penicillin' });
    await linkMila(second);

    await syncDevices(first, second);

    expect(listChildren(second)).toMatchObject([
      { isConflicted: false, value: { name: 'Mila', allergies: 'Penicillin' } },
    ]);
  });

  it('offers to merge an added person with one linked under a nickname', async () => {
    await linkMila(first, await addEntry(first, 'person', { ...MILA_FIELDS, name: 'Mimi' }));
    await linkMila(second);

    await syncDevices(first, second);

    expect(listPairs(second)).toHaveLength(1);
  });

  it('settles different links of one person without a conflict', async () => {
    const person = await addEntry(first, 'person', MILA_FIELDS);
    await syncDevices(first, second);
    await linkMila(first, person);
    const twin = buildCoInsuredPerson({ id: 'P-04' });
    await linkCoInsuredPersons(second.record, [{ coInsured: twin, personId: person.id }]);

    await syncDevices(first, second);

    expect(listChildren(second)).toMatchObject([{ isConflicted: false }]);
  });
});
