import { randomUUID } from 'node:crypto';

import { mergeFirstPair } from '../../../test/factories/duplicatePeople';
import { addInvoice, getInvoice } from '../../../test/factories/invoices';
import { addEntry } from '../../../test/factories/record';
import { buildSubmission, serveSubmissions } from '../../../test/factories/submissions';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { translateToEnglish } from '../../../test/translateToEnglish';
import { findGap } from '../../domain/costs/costs';
import { listDueDates } from '../../domain/invoices/paymentNotifications';
import { describeDeletion } from '../../domain/record/describeDeletion';

const invoiceId = randomUUID();

let phoneA;
let phoneB;

const syncBoth = () => syncDevices(phoneA, phoneB, phoneA);

beforeEach(async () => {
  phoneA = await launchSyncedDevice();
  phoneB = await launchSyncedDevice(phoneA.syncServer);
});

describe('a figure that two phones dispute', () => {
  async function disputeField(name, fields) {
    await addInvoice(phoneA, { ...fields, [name]: 18420 }, invoiceId);
    await addInvoice(phoneB, { ...fields, [name]: 14820 }, invoiceId);
    await syncBoth();
    await serveSubmissions(phoneA, [buildSubmission({ id: invoiceId })]);
    return phoneA.submissionRows.store.getState().rowsById.get(invoiceId);
  }

  it('leaves an invoice to pay, without an amount', async () => {
    expect(await disputeField('amountCents')).toMatchObject({ amountCents: null, isToPay: true });
  });

  it('counts as no payment', async () => {
    const row = await disputeField('postalReimbursementCents', { amountCents: 20_000 });

    expect(row.shares.insurer).toMatchObject({ state: 'pending', receivedCents: 0 });
  });

  it('is named in the costs', async () => {
    expect(findGap({ row: await disputeField('amountCents') }, {})).toBe('dispute');
  });
});

it.each([
  ['2027-01-20', '2027-02-20'],
  ['2027-02-20', '2027-01-20'],
])('reminds of the earlier of the disputed due dates %s and %s', async (firstDate, secondDate) => {
  await addInvoice(phoneA, { dueDate: firstDate }, invoiceId);
  await addInvoice(phoneB, { dueDate: secondDate }, invoiceId);

  await syncBoth();

  expect(listDueDates(phoneA.record.store.getState().entries.invoice)).toEqual(['2027-01-20']);
});

describe('two phones that first add details to one submission', () => {
  it('keep the fields of both', async () => {
    await addInvoice(phoneA, { provider: 'Dr. Sommer' }, invoiceId);
    await addInvoice(phoneB, { amountCents: 18420 }, invoiceId);

    await syncBoth();

    for (const phone of [phoneA, phoneB]) {
      expect(getInvoice(phone, invoiceId)).toMatchObject({
        isConflicted: false,
        value: { provider: 'Dr. Sommer', amountCents: 18420 },
      });
    }
  });

  it('dispute only the field that they filled differently', async () => {
    await addInvoice(phoneA, { provider: 'Dr. Sommer', amountCents: 18420 }, invoiceId);
    await addInvoice(phoneB, { provider: 'Dr. Sommer', amountCents: 14820 }, invoiceId);

    await syncBoth();

    expect(getInvoice(phoneB, invoiceId).disputes).toMatchObject([{ fieldNames: ['amountCents'] }]);
  });

  it('agree on the earlier of two paid dates', async () => {
    await addInvoice(phoneA, { paidDate: '2027-01-09' }, invoiceId);
    await addInvoice(phoneB, { paidDate: '2027-01-07' }, invoiceId);

    await syncBoth();

    expect(getInvoice(phoneA, invoiceId)).toMatchObject({
      isConflicted: false,
      value: { paidDate: '2027-01-07' },
    });
  });
});

it('undoes a payment on the other phone too', async () => {
  await addInvoice(phoneA, { amountCents: 18420, paidDate: '2027-01-07' }, invoiceId);
  await syncBoth();

  await phoneB.invoices.markUnpaid(invoiceId);
  await syncBoth();

  expect(getInvoice(phoneA, invoiceId).value.paidDate).toBeNull();
});

describe('the invoice of a person', () => {
  let person;

  beforeEach(async () => {
    person = await addEntry(phoneA, 'person', {}, 'person-b');
    await addInvoice(phoneA, { personId: person.id, amountCents: 18420 }, invoiceId);
    await syncBoth();
  });

  it('is named before the person is deleted', () => {
    const { entries } = phoneA.record.store.getState();

    expect(describeDeletion(entries, person, translateToEnglish)).toContain(
      '1 invoice stays, without a person.',
    );
  });

  it('stays without a person after their deletion', async () => {
    await phoneA.record.deleteEntries('person', [person.id]);
    await syncBoth();

    expect(getInvoice(phoneB, invoiceId).value).toMatchObject({
      personId: null,
      amountCents: 18420,
    });
  });

  it('is theirs again when a concurrent edit brings them back', async () => {
    await phoneA.record.deleteEntries('person', [person.id]);
    await addEntry(phoneB, 'vaccination', { personId: person.id });

    await syncBoth();

    expect(getInvoice(phoneA, invoiceId).value.personId).toBe(person.id);
  });

  it('moves to the person into whom they are merged', async () => {
    await addEntry(phoneA, 'person', {}, 'person-a');

    await mergeFirstPair(phoneA);
    await syncBoth();

    expect(getInvoice(phoneB, invoiceId).value.personId).toBe('person-a');
  });
});
