import QRCode from 'qrcode';

import { COLORS, drawLines, drawText, PAGE } from './drawing.mjs';

const SIZE = 111;
const TOP = 664;

function buildGiroCode({ payee, iban, amountCents, reference }) {
  const amount = `EUR${(amountCents / 100).toFixed(2)}`;
  return ['BCD', '002', '1', 'SCT', '', payee, iban, amount, '', '', reference].join('\n');
}

/** Draws the bank details and their QR code above the footer of an invoice. */
export function drawGiroCode(context, payment) {
  const { modules } = QRCode.create(buildGiroCode(payment), { errorCorrectionLevel: 'M' });
  const moduleSize = SIZE / modules.size;
  context.fillStyle = '#000000';
  context.beginPath();
  modules.data.forEach((isDark, index) => {
    const x = PAGE.right - SIZE + (index % modules.size) * moduleSize;
    const y = TOP + Math.floor(index / modules.size) * moduleSize;
    if (isDark) context.rect(x, y, moduleSize, moduleSize);
  });
  context.fill();
  drawText(context, 'Zahlen mit GiroCode', PAGE.left, TOP + 50, { font: 'strong' });
  drawLines(context, [payment.payee, payment.iban, payment.reference], PAGE.left, TOP + 68, {
    color: COLORS.muted,
  });
}
