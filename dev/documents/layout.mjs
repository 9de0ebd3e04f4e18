import { Path2D } from '@napi-rs/canvas';

import { COLORS, drawLines, drawRule, drawText, PAGE } from './drawing.mjs';

const LEAF_PATH =
  'M52 5C47 21 13 30 13 57c0 15 11 24 22 24 7 0 12-3 15-8 3 6 9 10 17 10 12 0 21-11 21-25C88 31 58 23 52 5ZM51 28c-1 16-1 31-1 45 0 9-2 16-6 22M50 66 31 53M50 66l20-13M50 50 39 41M50 50l12-9';
const ROW_HEIGHT = 28;

const BODY_TOP = 330;
export const ROWS_PER_PAGE = 8;

export const INSURER = {
  name: 'Tilia Krankenversicherung',
  subtitle: 'Private Kranken- und Zusatzversicherung',
  street: 'Leistungsabteilung',
  locality: '01054 Dresden',
  color: COLORS.brand,
};

function drawLogo(context, sender) {
  context.save();
  context.translate(PAGE.right - 46, 52);
  context.scale(0.46, 0.46);
  if (sender === INSURER) {
    context.strokeStyle = sender.color;
    context.lineWidth = 4;
    context.stroke(new Path2D(LEAF_PATH));
  } else {
    context.fillStyle = sender.color;
    context.beginPath();
    context.arc(50, 50, 50, 0, 2 * Math.PI);
    context.fill();
    context.fillStyle = '#FFFFFF';
    context.fillRect(42, 24, 16, 52);
    context.fillRect(24, 42, 52, 16);
  }
  context.restore();
}

export function getPolicyholderAddress(contract) {
  return {
    name: `${contract.givenName} ${contract.surname}`,
    street: contract.street,
    locality: `${contract.postcode} ${contract.city}`,
  };
}

/** Draws everything of a business letter but its body. `details` maps labels to values. */
function drawLetterhead(context, { sender, recipient, details, title }) {
  const caption = { size: 8, color: COLORS.muted };
  const senderLine = [sender.name, sender.street, sender.locality].join(' · ');
  drawText(context, sender.name, PAGE.left, 74, { size: 21, font: 'heading', color: sender.color });
  if (sender.subtitle) drawText(context, sender.subtitle, PAGE.left, 93, { color: COLORS.muted });
  if (sender.color) drawLogo(context, sender);
  drawRule(context, 116, sender.color);
  drawLines(context, [recipient.name, recipient.street, recipient.locality], PAGE.left, 170);
  drawLines(context, Object.keys(details), 350, 170, { size: 9, color: COLORS.muted });
  drawLines(context, Object.values(details), PAGE.right, 170, { size: 9, align: 'right' });
  drawText(context, title, PAGE.left, 290, { size: 22, font: 'heading' });
  drawRule(context, 782);
  drawText(context, senderLine, PAGE.left, 798, caption);
}

function drawRow(context, columns, cells, y, style) {
  columns.forEach(({ x, align }, index) => {
    drawText(context, cells[index], x, y, { ...style, align });
  });
}

/** Returns the pages of a letter whose body is a table, followed by totals and closing lines. */
export function buildTablePages({
  letterhead,
  columns,
  rows,
  totalRow,
  closingLines,
  drawEnclosure,
}) {
  const pageCount = Math.ceil(rows.length / ROWS_PER_PAGE);
  const headings = columns.map(({ heading }) => heading);

  return Array.from({ length: pageCount }, (_, pageIndex) => (context) => {
    const details = { ...letterhead.details, Seite: `${pageIndex + 1} von ${pageCount}` };
    drawLetterhead(context, { ...letterhead, details });
    drawRow(context, columns, headings, BODY_TOP, { size: 9, font: 'strong', color: COLORS.muted });
    drawRule(context, BODY_TOP + 10, COLORS.text);

    let y = BODY_TOP;
    for (const row of rows.slice(pageIndex * ROWS_PER_PAGE, (pageIndex + 1) * ROWS_PER_PAGE)) {
      y += ROW_HEIGHT;
      drawRow(context, columns, row, y);
      drawRule(context, y + 10);
    }
    if (pageIndex === pageCount - 1) {
      drawRow(context, columns, totalRow, y + 34, { size: 12, font: 'strong' });
      drawLines(context, closingLines, PAGE.left, y + 84);
      drawEnclosure?.(context);
    }
  });
}

export function buildLetterPages({ letterhead, lines }) {
  return [
    (context) => {
      drawLetterhead(context, letterhead);
      drawLines(context, lines, PAGE.left, BODY_TOP);
    },
  ];
}
