import { addCalendarDays } from '@tilia/mobile/src/utils/calendar';
import { toCalendarDate } from '@tilia/mobile/src/utils/dates';

import { deriveUuid, getRelativeDate } from './derive';
import { getPersonId } from './family';
import { FAMILY_COVERAGE } from '../../seed/contracts.mjs';
import { KEPT_INVOICES, SUBMISSIONS, getInvoiceNumber } from '../../seed/history.mjs';
import { renderHtmlToJpeg } from '../rendering';

const PAYMENT_TERM_DAY_COUNT = 30;
const PAYMENT_DELAY_DAY_COUNT = 4;

// The family files in batches. The latest is still waiting, and the oldest invoice was overlooked.
const BEIHILFE_FILINGS = [
  { firstDaysAgo: 330, daysAgo: 200, isPaid: true },
  { firstDaysAgo: 200, daysAgo: 110, isPaid: true },
  { firstDaysAgo: 110, daysAgo: 35, isPaid: false },
];

const sumCents = (items) => items.reduce((total, [, , cents]) => total + cents, 0);
const formatEuros = (cents) => `${(cents / 100).toFixed(2).replace('.', ',')} €`;

/** A provider without an account was paid on the spot. Only an unpaid invoice has `dueInDays`. */
function buildDetails(invoice, invoiceDate) {
  const { provider, patient = 'Hanna', items, dueInDays, privateNote = null } = invoice;
  const details = {
    personId: getPersonId(patient),
    provider: provider.shortName ?? provider.name,
    amountCents: sumCents(items),
    invoiceDate,
    treatmentDate: invoiceDate,
    paidDate: invoiceDate,
    reference: getInvoiceNumber(invoice),
    privateNote,
  };
  if (!provider.iban) return details;
  const isPaid = dueInDays === undefined;
  return {
    ...details,
    payee: provider.name,
    iban: provider.iban,
    dueDate: isPaid
      ? addCalendarDays(invoiceDate, PAYMENT_TERM_DAY_COUNT)
      : getRelativeDate({ days: dueInDays }),
    paidDate: isPaid ? addCalendarDays(invoiceDate, PAYMENT_DELAY_DAY_COUNT) : null,
  };
}

/** Beihilfe refuses what the insurer excluded, and is not asked again. */
function buildBeihilfeDetails({ daysAgo, patient, items, exclusion }) {
  const filing = BEIHILFE_FILINGS.find(
    (candidate) => daysAgo <= candidate.firstDaysAgo && daysAgo > candidate.daysAgo,
  );
  if (!filing) return {};
  const insured = FAMILY_COVERAGE.coInsuredPersons.find(({ givenName }) => givenName === patient);
  const { coveragePercent } = (insured ?? FAMILY_COVERAGE).tariff;
  const eligibleCents = sumCents(items) - (exclusion?.cents ?? 0);
  return {
    beihilfeFiledDate: getRelativeDate({ days: -filing.daysAgo }),
    beihilfePaidCents: filing.isPaid
      ? eligibleCents - Math.round((eligibleCents * coveragePercent) / 100)
      : null,
  };
}

/** Returns the details of the seeded submissions that are among `submissionsById`. */
export function listSentInvoices(policyNumber, submissionsById) {
  return SUBMISSIONS.flatMap((submission, index) => {
    const id = deriveUuid(`${policyNumber}/submission/${index}`);
    const sent = submissionsById.get(id);
    if (!sent || sent.type === 'contractDoc') return [];
    const firstSent = submissionsById.get(sent.replacesId) ?? sent;
    const savedOn = toCalendarDate(new Date(firstSent.createdAt));
    const value = {
      ...buildDetails(submission, addCalendarDays(savedOn, -1)),
      ...buildBeihilfeDetails(submission),
      attachments: [],
    };
    return { kind: 'invoice', id: firstSent.id, value, savedOn };
  });
}

function buildInvoiceHtml({ provider, patient, items }, { invoiceDate, reference, amountCents }) {
  const buildRow = (text, cents) =>
    `<tr><td style="padding: 6pt 0">${text}</td><td align="right">${formatEuros(cents)}</td></tr>`;
  return `<body style="margin: 0; font: 12pt/1.6 sans-serif; color: #16201c">
    <h1 style="font: 21pt serif; color: ${provider.color}; margin: 0">${provider.name}</h1>
    <p style="margin: 0; padding-bottom: 16pt; border-bottom: 1pt solid">${provider.street} · ${provider.locality}</p>
    <p style="margin: 40pt 0 60pt">${patient} Müller-Lindt<br>Lindenstraße 12<br>01097 Dresden</p>
    <h2 style="font: 19pt serif">Rechnung ${reference} vom ${invoiceDate.split('-').reverse().join('.')}</h2>
    <table width="100%" style="font: inherit; border-top: 1pt solid">
      ${items.map(([, text, cents]) => buildRow(text, cents)).join('')}
      ${buildRow('<b>Gesamtbetrag</b>', amountCents)}
    </table>
    <p style="margin-top: 32pt">Bitte überweisen Sie den Betrag auf IBAN ${provider.iban}.</p>
  </body>`;
}

/** Returns the kept invoices in the shape of `listDocuments`. */
export function listKeptInvoices(policyNumber) {
  return KEPT_INVOICES.map((invoice, index) => {
    const savedOn = getRelativeDate({ days: -invoice.daysAgo });
    const details = buildDetails(invoice, addCalendarDays(savedOn, -1));
    const html = buildInvoiceHtml(invoice, details);
    return {
      kind: 'invoice',
      id: deriveUuid(`${policyNumber}/kept/${index}`),
      value: { ...details, type: 'invoice', keptAt: new Date(`${savedOn}T07:30`).toISOString() },
      savedOn,
      attachment: { mediaType: 'image/jpeg', name: null },
      render: () => renderHtmlToJpeg(html, 1.5),
      renderThumbnail: () => renderHtmlToJpeg(html, 0.4),
    };
  });
}
