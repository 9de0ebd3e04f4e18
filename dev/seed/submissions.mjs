import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { SUBMISSIONS, getInvoiceNumber } from './history.mjs';
import { deriveId } from './ids.mjs';
import { renderJpeg, renderPdf } from '../documents/drawing.mjs';
import { buildInvoicePages } from '../documents/invoice.mjs';
import { buildLetterPages, getPolicyholderAddress, INSURER } from '../documents/layout.mjs';

const RESEND_DAY_COUNT = 2;

function buildPages(contract, submission, number, now) {
  const { type, title, lines, daysAgo, patient = contract.givenName } = submission;
  if (type === 'contractDoc') {
    const sender = getPolicyholderAddress(contract);
    const details = { Versicherungsnummer: contract.policyNumber };
    return buildLetterPages({
      letterhead: { sender, recipient: INSURER, details, title },
      lines: [...lines, sender.name],
    });
  }
  return buildInvoicePages({
    ...submission,
    contract,
    number,
    patientName: `${patient} ${contract.surname}`,
    date: subDays(now, daysAgo + 1 + (submission.firstRejectReason ? RESEND_DAY_COUNT : 0)),
  });
}

function blurPage(drawPage) {
  return (context) => {
    context.filter = 'blur(5px)';
    drawPage(context);
  };
}

function renderFiles({ policyholder, now }, submission) {
  const { title = 'Rechnung', fileFormat, blurredPageIndex } = submission;
  const number = getInvoiceNumber(submission);
  const pages = buildPages(policyholder, submission, number, now);
  if (fileFormat === 'pdf') return [renderPdf(pages, `${title} ${number}.pdf`)];
  return Promise.all(
    pages.map((page, index) =>
      renderJpeg(index === blurredPageIndex ? blurPage(page) : page, 'page.jpg'),
    ),
  );
}

async function backdateSubmission({ database, now }, id, daysAgo) {
  const minutes = (daysAgo * 7) % 60;
  const sentAt = set(subDays(now, daysAgo), { hours: 18, minutes });
  const decidedAt = set(subDays(now, daysAgo - 1), { hours: 8, minutes: 59 - minutes });
  await database.query(
    `UPDATE submissions
     SET created_at = $2,
         decided_at = CASE WHEN decided_at IS NOT NULL THEN $3::timestamptz END,
         reference = overlay(reference PLACING to_char($2::timestamptz, 'YY') FROM 3)
     WHERE id = $1`,
    [id, sentAt, decidedAt],
  );
}

/** Sends a blurred photo of `submission` ahead of it, rejects that, and returns its id. */
async function seedRejectedAttempt(seedContext, submission) {
  const { backoffice, policyholder, language } = seedContext;
  const id = deriveId(submission.id, 'rejected');
  const attempt = { ...submission, id, fileFormat: 'jpeg', blurredPageIndex: 0 };
  await policyholder.sendSubmission({
    ...attempt,
    files: await renderFiles(seedContext, attempt),
  });
  await backoffice.rejectSubmission(id, submission.firstRejectReason[language]);
  await backdateSubmission(seedContext, id, submission.daysAgo + RESEND_DAY_COUNT);
  return id;
}

/** Sends SUBMISSIONS in order, and returns them with their ids. */
export async function seedSubmissions(seedContext) {
  const { backoffice, policyholder, language } = seedContext;
  const submissions = await Promise.all(
    SUBMISSIONS.map(async (submission, index) => ({
      ...submission,
      id: deriveId(policyholder.policyNumber, 'submission', index),
      note: submission.note?.[language],
      files: await renderFiles(seedContext, submission),
    })),
  );
  for (const submission of submissions) {
    const { id, status, rejectReason, foreign, daysAgo } = submission;
    const replacesId =
      submission.firstRejectReason && (await seedRejectedAttempt(seedContext, submission));
    await policyholder.sendSubmission({ ...submission, replacesId });
    if (status === 'received') await backoffice.receiveSubmission(id);
    if (status === 'rejected') await backoffice.rejectSubmission(id, rejectReason[language]);
    if (foreign) await policyholder.api.patch(`/submissions/${id}`, { originalPosted: true });
    await backdateSubmission(seedContext, id, daysAgo);
  }
  return submissions;
}
