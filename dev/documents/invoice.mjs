import { formatCents, formatDate, PAGE } from './drawing.mjs';
import { drawGiroCode } from './giroCode.mjs';
import { buildTablePages, getPolicyholderAddress } from './layout.mjs';

const COLUMNS = [
  { heading: 'Nr.', x: PAGE.left },
  { heading: 'Leistung', x: 130 },
  { heading: 'Betrag', x: PAGE.right, align: 'right' },
];

const TEXTS_BY_TYPE = {
  invoice: {
    title: 'Rechnung',
    closingLines: [
      'Bitte überweisen Sie den Gesamtbetrag innerhalb von 30 Tagen unter Angabe der Belegnummer.',
      'Wir danken für Ihr Vertrauen und wünschen Ihnen alles Gute.',
    ],
  },
  prescription: {
    title: 'Privatrezept',
    closingLines: ['Wie verordnet abgegeben. Betrag dankend erhalten.'],
  },
};

export function sumItemCents(items) {
  return items.reduce((total, [, , cents]) => total + cents, 0);
}

/**
 * Each of `items` is `[code, description, cents]`. With `bankAccount`, which is `{payee, iban}`, the
 * last page has a GiroCode for the total.
 */
export function buildInvoicePages(invoice) {
  const { type = 'invoice', contract, provider, patientName, number, date, items } = invoice;
  const { title, closingLines } = TEXTS_BY_TYPE[type];
  const totalCents = sumItemCents(items);
  const payment = { ...invoice.bankAccount, amountCents: totalCents, reference: number };
  return buildTablePages({
    letterhead: {
      sender: provider,
      recipient: getPolicyholderAddress(contract),
      details: { Belegnummer: number, Datum: formatDate(date), Für: patientName },
      title,
    },
    columns: COLUMNS,
    rows: items.map(([code, description, cents]) => [code, description, formatCents(cents)]),
    totalRow: ['', 'Gesamtbetrag', formatCents(totalCents)],
    closingLines,
    drawEnclosure: invoice.bankAccount && ((context) => drawGiroCode(context, payment)),
  });
}
