import { buildStatement } from '../../../test/factories/mailbox';
import {
  addEntry,
  buildAttachment,
  buildRevision,
  buildVersion,
  mergeVersions,
  storeAttachment,
} from '../../../test/factories/record';
import {
  addDraftFile,
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import {
  CHILD_PATIENT,
  buildCompletedVisit,
  buildPrescription,
} from '../../../test/factories/visits';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { readExport } from '../../../test/readExport';

const LETTER = { kind: 'doctorLetter', title: 'Befund 1/2', date: '2026-03-04' };
const LETTER_PATH = 'Health record/Jörg/Doctor’s letters/2026-03-04 Befund 1-2.pdf';
const STATEMENT_PATH = 'Statements/2027-01-04 Benefit statement 1.pdf';

let services;
let server;
let person;

function serveStatements(pages) {
  server.onGet('/statements').reply(({ params: { cursor = '0' } }) => {
    const nextIndex = Number(cursor) + 1;
    return [200, { items: pages[cursor], nextCursor: pages[nextIndex] ? `${nextIndex}` : null }];
  });
  server.onGet(/\/statements\/.+\/file/).reply(200, new TextEncoder().encode('statement').buffer);
}

const serveList = (url, items) => server.onGet(url).reply(200, { items, nextCursor: null });
const addLetter = (attachment, personId = person.id) =>
  addEntry(services, 'document', { ...LETTER, personId, attachments: [attachment] });
const findEntry = (archive, entryId) =>
  archive.readJson('record').entries.find(({ id }) => id === entryId);

beforeEach(async () => {
  services = await launchSignedInServices();
  server = services.adapters.server;
  serveSubmissions(services, []);
  serveStatements([[]]);
  serveList('/visits', []);
  person = await addEntry(services, 'person', { name: 'Jörg' });
});

describe('the record', () => {
  it("holds each person's summary", async () => {
    const archive = await readExport(services);

    expect(archive.readText('Health record/Jörg/Health summary.pdf')).toContain('Jörg');
  });

  it('holds a care log with the temperatures of months that are not loaded', async () => {
    await addEntry(services, 'temperature', {
      personId: person.id,
      measuredAt: '2024-03-04T12:00:00Z',
    });
    services = await restartServices(services);

    const archive = await readExport(services);

    expect(archive.readText('Health record/Jörg/Care log.pdf')).toMatch(/4 March 2024.*38\.9/s);
  });

  it('holds no care log for a person without an episode', async () => {
    expect((await readExport(services)).paths).not.toContain('Health record/Jörg/Care log.pdf');
  });

  it('holds an attachment under the names of its person and entry', async () => {
    await addLetter(await storeAttachment(services, 'letter'));

    expect((await readExport(services)).readText(LETTER_PATH)).toBe('letter');
  });

  it("holds a person's vaccination booklet", async () => {
    const attachments = [await storeAttachment(services, 'card')];
    await addEntry(services, 'person', { name: 'Mila', attachments });

    const archive = await readExport(services);

    expect(archive.readText('Health record/Mila/Vaccinations/Vaccination booklet.pdf')).toBe(
      'card',
    );
  });

  it('gives people of the same name a directory each', async () => {
    await addEntry(services, 'person', { name: 'Jörg' });

    expect((await readExport(services)).paths).toContain(
      'Health record/Jörg (2)/Health summary.pdf',
    );
  });

  it("gives the JSON an attachment's path in place of its keys", async () => {
    const thumbnail = await services.storage.writeFile(new Uint8Array(1));
    const letter = await addLetter(await storeAttachment(services, 'letter', { thumbnail }));

    expect(findEntry(await readExport(services), letter.id).value.attachments).toEqual([
      {
        name: 'Letter.pdf',
        mediaType: 'application/pdf',
        pageCount: 1,
        byteCount: 6,
        path: LETTER_PATH,
      },
    ]);
  });

  it('holds every option of a disputed value', async () => {
    const [version] = person.versions;
    const revisions = ['Nuts', 'Pollen'].map((allergies) => buildRevision(version, { allergies }));
    await mergeVersions(services, revisions, [version.id]);

    const [{ options }] = findEntry(await readExport(services), person.id).disputes;

    expect(options.map(({ value }) => value.allergies).sort()).toEqual(['Nuts', 'Pollen']);
  });

  it("holds a newer app's entry with its file and without its key", async () => {
    const attachment = await storeAttachment(services, 'scan');
    const value = { personId: person.id, attachments: [attachment] };
    await mergeVersions(services, [{ ...buildVersion('medicine'), kind: 'scan', value }]);

    const archive = await readExport(services);

    expect(archive.readText('Health record/Jörg/Other files/scan.pdf')).toBe('scan');
    expect(archive.readText('data/record.json')).not.toContain(attachment.key);
  });

  it('holds a month of the log that is not loaded', async () => {
    const mark = await addEntry(services, 'intake', { date: '2020-02-03' });
    services = await restartServices(services);

    const { entries } = (await readExport(services)).readJson('log-2020-02');

    expect(entries).toMatchObject([{ id: mark.id, value: mark.value }]);
  });
});

describe('submissions and statements', () => {
  it('holds the pages of a sent submission', async () => {
    serveSubmissions(services, [buildSubmission()]);

    expect((await readExport(services)).paths).toContain(
      'Submissions/2027-01-04 Invoice S-27-004183/01.jpg',
    );
  });

  it('holds queued and draft submissions without their keys', async () => {
    server.onPost('/submissions').networkError();
    await queueSubmission(services, ['queued page']);
    await addDraftFile(services, 'draft page');

    const archive = await readExport(services);

    const { submissions } = archive.readJson('submissions');
    expect(submissions.map(({ files }) => archive.readText(files[0].path))).toEqual([
      'queued page',
      'draft page',
    ]);
    expect(archive.readText('data/submissions.json')).not.toContain('"key"');
  });

  it("holds a kept invoice's page once, at the path that the record's JSON names", async () => {
    const files = [await storeAttachment(services, 'kept page')];
    const invoiceId = await services.keptInvoices.keepFiles(files, { provider: 'Dr. Sommer' });

    const archive = await readExport(services);

    const [{ path }] = findEntry(archive, invoiceId).value.attachments;
    expect(path).toMatch(/^Submissions\/.+ Dr\. Sommer\/01 Letter\.pdf$/);
    expect(archive.paths.filter((other) => archive.readText(other) === 'kept page')).toEqual([
      path,
    ]);
  });

  it('lists an invoice with its private details once', async () => {
    const submission = buildSubmission();
    await serveSubmissions(services, [submission]);
    await addEntry(services, 'invoice', {}, submission.id);

    const archive = await readExport(services);

    expect(archive.readText('Invoices.csv').match(/;Dr\. Sommer;/g)).toHaveLength(1);
  });

  it('lists the sent invoices offline', async () => {
    await serveSubmissions(services, [buildSubmission()]);
    services.adapters.network.emit(false);

    const archive = await readExport(await restartServices(services));

    expect(archive.readText('Invoices.csv')).toContain('S-27-004183');
  });

  it('holds the statements of every page of the list', async () => {
    serveStatements([[buildStatement()], [], [buildStatement()]]);

    const { paths } = await readExport(services);

    expect(paths.filter((path) => path.startsWith('Statements/'))).toHaveLength(2);
  });

  it('marks no statement as read and caches no download', async () => {
    serveStatements([[buildStatement()]]);
    server.resetHistory();

    await readExport(services);

    expect(server.history.patch).toEqual([]);
    expect(await services.storage.listRowIds('downloads')).toEqual([]);
  });
});

describe('doctor visits', () => {
  beforeEach(() => {
    const media = [{ title: 'Exercise', mediaType: 'video/mp4', url: 'https://partner.test/1' }];
    serveList('/visits', [buildCompletedVisit({ patient: CHILD_PATIENT, media })]);
    serveList('/prescriptions', [buildPrescription()]);
  });

  it('holds each visit with its prescriptions as text', async () => {
    const text = (await readExport(services)).readText('Doctor visits.txt');

    expect(text.split('\r\n')).toEqual([
      '2027-01-12 09:04, Mila Mustermann, Completed',
      'Dr. Aylin Demir, General medicine',
      'Mila’s symptoms: Sore throat since Sunday',
      'Visit summary: Viral throat infection.',
      'Prescription: Ibuprofen 600 mg, Film-coated tablets (Open)',
      'One tablet with food.',
      '',
    ]);
  });

  it("holds them as JSON without the partner's URLs", async () => {
    const archive = await readExport(services);

    expect(archive.readJson('visits').visits).toMatchObject([
      { prescriptions: [buildPrescription()] },
    ]);
    expect(archive.readText('data/visits.json')).not.toContain('partner.test');
  });
});

describe('omissions', () => {
  it('adds no list to a complete export', async () => {
    expect((await readExport(services)).paths).not.toContain('Not included.txt');
  });

  it('names a file that has not been synced yet, in the result and in the archive', async () => {
    const letter = await addLetter(buildAttachment());

    const archive = await readExport(services);

    expect(archive.omissions).toEqual([{ name: LETTER_PATH, reason: 'notSynced' }]);
    expect(archive.readText('Not included.txt')).toContain(LETTER_PATH);
    expect(findEntry(archive, letter.id).value.attachments[0].path).toBeNull();
  });

  it('names the log while a restore lacks some of its months', async () => {
    services.sync.store.setState({ missingPartitions: ['log-2026-03'] });

    expect((await readExport(services)).omissions).toEqual([
      { name: 'Some doses and temperatures', reason: 'notSynced' },
    ]);
  });

  it('names a damaged file', async () => {
    const attachment = await storeAttachment(services);
    await addLetter(attachment);
    services.adapters.files.storedFiles.set(attachment.id, new Uint8Array(40));

    expect((await readExport(services)).omissions).toEqual([
      { name: LETTER_PATH, reason: 'damaged' },
    ]);
  });

  it('names a download that fails', async () => {
    serveStatements([[buildStatement()]]);
    server.onGet(/\/statements\/.+\/file/).reply(500);

    expect((await readExport(services)).omissions).toEqual([
      { name: STATEMENT_PATH, reason: 'failed' },
    ]);
  });

  it('names the submissions that need a newer app', async () => {
    serveSubmissions(services, [buildSubmission({ type: 'voucher' })]);

    expect((await readExport(services)).omissions).toEqual([
      { name: 'Sent submissions', reason: 'update' },
    ]);
  });

  it.each([
    ['offline', () => services.deviceStatus.store.setState({ isOnline: false })],
    ['signedOut', () => services.session.store.setState({ status: 'signedOut' })],
  ])('exports the record and names the rest with reason=%s', async (reason, loseServerAccess) => {
    await addLetter(await storeAttachment(services));
    loseServerAccess();

    const { paths, omissions } = await readExport(services);

    expect(paths).toContain(LETTER_PATH);
    expect(omissions).toEqual([
      { name: 'Sent submissions', reason },
      { name: 'Statements', reason },
      { name: 'Doctor visits', reason },
    ]);
  });
});

describe('after the deletion of the account', () => {
  beforeEach(async () => {
    await services.submissionIndex.clear();
    await services.session.forgetAccount();
  });

  it('lists the private details of the invoices that were sent', async () => {
    await addEntry(services, 'invoice', { personId: person.id, dueDate: '2027-02-01' });

    const archive = await readExport(services);

    expect(archive.readText('Invoices.csv').split('\r\n')[1]).toMatch(
      /^;;Unknown;;Jörg;Dr\. Sommer;;;01\.02\.2027;;184,20;/,
    );
  });

  it('lists what Beihilfe has paid, although the rates went with the account', async () => {
    await addEntry(services, 'invoice', { beihilfePaidCents: 14_736 });

    expect((await readExport(services)).readText('Invoices.csv')).toContain(';147,36;');
  });

  it('names only the submissions as missing, which the insurer keeps', async () => {
    const { omissions } = await readExport(services);

    expect(omissions).toEqual([{ name: 'Sent submissions', reason: 'noAccount' }]);
  });
});

describe('an export that does not finish', () => {
  it('leaves no plaintext after a cancellation during a stalled download', async () => {
    const abortController = new AbortController();
    serveStatements([[buildStatement()]]);
    jest.spyOn(services.api, 'downloadBytes').mockImplementation(() => {
      abortController.abort();
      return new Promise(() => {});
    });

    const result = readExport(services, { signal: abortController.signal });

    await expect(result).rejects.toMatchObject({ code: 'export_cancelled' });
    expect(services.adapters.files.temporaryFiles.size).toBe(0);
  });

  it('leaves no plaintext on a full disk', async () => {
    const { files } = services.adapters;
    jest.spyOn(files, 'appendToTemporaryFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(readExport(services)).rejects.toMatchObject({ code: 'export_write_failed' });
    expect(files.temporaryFiles.size).toBe(0);
  });

  it('refuses more than 4 GiB before writing anything', async () => {
    const appendSpy = jest.spyOn(services.adapters.files, 'appendToTemporaryFile');
    const file = { ...buildSubmission().files[0], byteCount: 2 ** 32 };
    serveSubmissions(services, [buildSubmission({ files: [file] })]);

    await expect(readExport(services)).rejects.toMatchObject({ code: 'export_too_large' });
    expect(appendSpy).not.toHaveBeenCalled();
  });
});
