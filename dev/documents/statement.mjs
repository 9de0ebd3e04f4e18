import { parseISO } from 'date-fns/parseISO';

import { formatCents, formatDate, PAGE, renderPdf } from './drawing.mjs';
import { buildLetterPages, buildTablePages, getPolicyholderAddress, INSURER } from './layout.mjs';

const COLUMNS = [
  { heading: 'Beleg', x: PAGE.left },
  { heading: 'Rechnung', x: 440, align: 'right' },
  { heading: 'Erstattung', x: PAGE.right, align: 'right' },
];
const SIGNATURE_LINES = ['', 'Mit freundlichen Grüßen', `Ihre ${INSURER.name}`];

function buildRow({ description, invoicedCents, reimbursedCents }) {
  return [description, formatCents(invoicedCents), formatCents(reimbursedCents)];
}

function buildPages(letterhead, items) {
  if (items.length === 0) {
    const lines = ['Wir haben Ihre Unterlagen erhalten und geprüft.', ...SIGNATURE_LINES];
    return buildLetterPages({ letterhead, lines });
  }
  const invoicedCents = items.reduce((total, item) => total + item.invoicedCents, 0);
  const reimbursedCents = items.reduce((total, item) => total + item.reimbursedCents, 0);
  return buildTablePages({
    letterhead,
    columns: COLUMNS,
    rows: items.map((item, index) => buildRow({ description: `Beleg ${index + 1}`, ...item })),
    totalRow: buildRow({ description: 'Summe', invoicedCents, reimbursedCents }),
    closingLines: [
      ...items.flatMap(({ reason }, index) => (reason ? [`Zu Beleg ${index + 1}: ${reason}`] : [])),
      reimbursedCents < 0
        ? `Wir verrechnen ${formatCents(-reimbursedCents)} mit Ihrer nächsten Erstattung.`
        : `Wir überweisen ${formatCents(reimbursedCents)} in den nächsten Tagen auf Ihr Konto.`,
      'Bitte bewahren Sie diese Abrechnung für Ihre Steuererklärung auf.',
      ...SIGNATURE_LINES,
    ],
  });
}

export function createStatementPdf({ contract, issuedAt, reimbursementItems, replacesId }) {
  const letterhead = {
    sender: INSURER,
    recipient: getPolicyholderAddress(contract),
    details: { Versicherungsnummer: contract.policyNumber, Datum: formatDate(parseISO(issuedAt)) },
    title: replacesId ? 'Korrigierte Leistungsabrechnung' : 'Leistungsabrechnung',
  };
  return renderPdf(buildPages(letterhead, reimbursementItems), 'statement.pdf');
}
