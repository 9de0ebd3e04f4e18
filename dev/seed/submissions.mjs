import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { SUBMISSIONS } from './history.mjs';
import { deriveId } from './ids.mjs';
import { renderJpeg, renderPdf } from '../documents/drawing.mjs';
import { buildInvoicePages } from '../documents/invoice.mjs';
import { buildLetterPages, getPolicyholderAddress, INSURER } from '../documents/layout.mjs';

function buildPages(contract, submission, number) {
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
    date: subDays(new Date(), daysAgo + 1),
  });
}

function blurPage(drawPage) {
  return (context) => {
    context.filter = 'blur(5px)';
    drawPage(context);
  };
}

function renderFiles(contract, submission) {
  const { title = 'Rechnung', daysAgo, fileFormat, blurredPageIndex } = submission;
  const number = String(58_400 - daysAgo * 37);
  const pages = buildPages(contract, submission, number);
  if (fileFormat === 'pdf') return [renderPdf(pages, `${title} ${number}.pdf`)];
  return Promise.all(
    pages.map((page, index) =>
      renderJpeg(index === blurredPageIndex ? blurPage(page) : page, 'page.jpg'),
    ),
  );
}

async function backdateSubmission(database, id, daysAgo) {
  const minutes = (daysAgo * 7) % 60;
  const sentAt = set(subDays(new Date(), daysAgo), { hours: 18, minutes });
  const decidedAt = set(subDays(new Date(), daysAgo - 1), { hours: 8, minutes: 59 - minutes });
  await database.query(
    `UPDATE submissions
     SET created_at = $2,
         decided_at = CASE WHEN decided_at IS NOT NULL THEN $3::timestamptz END,
         reference = overlay(reference PLACING to_char($2::timestamptz, 'YY') FROM 3)
     WHERE id = $1`,
    [id, sentAt, decidedAt],
  );
}

/** Sends SUBMISSIONS in order, and returns them with their ids. */
export async function seedSubmissions({ backoffice, database, policyholder, language }) {
  const submissions = await Promise.all(
    SUBMISSIONS.map(async (submission, index) => ({
      ...submission,
      id: deriveId(policyholder.policyNumber, 'submission', index),
      note: submission.note?.[language],
      files: await renderFiles(policyholder, submission),
    })),
  );
  for (const submission of submissions) {
    const { id, status, rejectReason, foreign, daysAgo } = submission;
    await policyholder.sendSubmission(submission);
    if (status === 'received') await backoffice.receiveSubmission(id);
    if (status === 'rejected') await backoffice.rejectSubmission(id, rejectReason[language]);
    if (foreign) await policyholder.api.patch(`/submissions/${id}`, { originalPosted: true });
    await backdateSubmission(database, id, daysAgo);
  }
  return submissions;
}
