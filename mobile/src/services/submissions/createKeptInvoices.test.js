import { waitFor } from '@testing-library/react-native';

import { addKeptInvoice, getInvoice, storePage } from '../../../test/factories/invoices';
import {
  addDraftFile,
  buildSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSyncedDevice, syncDevices } from '../../../test/syncDevices';
import { listUnsentPages } from '../../domain/submissions/keptInvoices';

let phone;

const getQueue = ({ uploadQueue }) => uploadQueue.store.getState().submissions;
const getRow = ({ submissionRows }, id) => submissionRows.store.getState().rowsById.get(id);

async function reportAsSent(device, id) {
  await serveSubmissions(device, [buildSubmission({ id })]);
  await waitFor(() => expect(getInvoice(device, id).value.keptAt).toBeNull());
}

beforeEach(async () => {
  phone = await launchSyncedDevice();
  phone.adapters.server.onPost('/submissions').reply(503);
});

it('does not change the draft when files are kept', async () => {
  const draftFile = await addDraftFile(phone);

  await addKeptInvoice(phone);

  expect(phone.submissionDraft.store.getState().files).toEqual([draftFile]);
});

it('refuses to keep more pages than can be sent', async () => {
  const file = { ...(await storePage(phone, 'pdf')), pageCount: 21 };

  await expect(phone.keptInvoices.keepFiles([file])).rejects.toThrow('MAX_PAGE_COUNT');
});

it('queues each invoice as a submission under its own id', async () => {
  const ids = [await addKeptInvoice(phone), await addKeptInvoice(phone)];

  await phone.keptInvoices.sendInvoices(ids);

  expect(getQueue(phone).map(({ id }) => id)).toEqual(ids);
});

it('does not queue an invoice twice', async () => {
  const id = await addKeptInvoice(phone);
  await phone.keptInvoices.sendInvoices([id]);

  expect(await phone.keptInvoices.sendInvoices([id])).toEqual({ queuedIds: [], waitingIds: [] });
});

it('keeps an invoice whose upload is cancelled', async () => {
  const id = await addKeptInvoice(phone);
  phone.adapters.network.emit(false);
  await phone.keptInvoices.sendInvoices([id]);

  await phone.uploadQueue.cancelSubmission(id);

  const { status, files } = getRow(phone, id);
  expect(status).toBe('draft');
  expect(await phone.storage.readFile(files[0])).toHaveLength(3);
});

it('drops the pages and keeps the details once the server has the submission', async () => {
  const id = await addKeptInvoice(phone, { provider: 'Dr. Sommer' });

  await reportAsSent(phone, id);

  expect(getInvoice(phone, id).value).toMatchObject({ provider: 'Dr. Sommer', attachments: [] });
});

describe('on a second phone', () => {
  let otherPhone;
  let id;

  async function addPageOnOtherPhone() {
    await otherPhone.submissionDraft.openKeptInvoice(id);
    const page = await addDraftFile(otherPhone, 'second page');
    await otherPhone.submissionDraft.keepDraft({ note: '' });
    return page;
  }

  beforeEach(async () => {
    id = await addKeptInvoice(phone);
    await syncDevices(phone);
    otherPhone = await launchSyncedDevice(phone.syncServer);
  });

  it('queues the invoice under the same id', async () => {
    await otherPhone.keptInvoices.sendInvoices([id]);

    expect(getQueue(otherPhone)).toMatchObject([{ id, pageCount: 1 }]);
  });

  it('sends the complete invoices and reports those whose pages have not arrived', async () => {
    const incompleteId = await addKeptInvoice(phone);
    await otherPhone.record.mergePartition('entries', await phone.record.getSnapshot('entries'));

    const result = await otherPhone.keptInvoices.sendInvoices([id, incompleteId]);

    expect(result).toEqual({ queuedIds: [id], waitingIds: [incompleteId] });
  });

  it('does not send what the first phone has sent', async () => {
    await reportAsSent(phone, id);
    await syncDevices(phone, otherPhone);

    await otherPhone.keptInvoices.sendInvoices([id]);

    expect(getQueue(otherPhone)).toEqual([]);
  });

  it('lists a page as unsent that it added while the first phone sent the invoice', async () => {
    const page = await addPageOnOtherPhone();
    await reportAsSent(phone, id);

    await syncDevices(phone, otherPhone, phone);

    expect(listUnsentPages(getRow(phone, id))).toEqual([page]);
  });

  it('moves such a page to a kept invoice of its own', async () => {
    const page = await addPageOnOtherPhone();
    await reportAsSent(otherPhone, id);

    const newId = await otherPhone.keptInvoices.separateUnsentPages(getRow(otherPhone, id));

    expect(getRow(otherPhone, newId)).toMatchObject({ status: 'draft', files: [page] });
    expect(listUnsentPages(getRow(otherPhone, id))).toEqual([]);
  });
});
