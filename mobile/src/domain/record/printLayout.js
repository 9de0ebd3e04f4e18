import colors from '../../constants/colors.json';
import { escapeHtml } from '../../utils/escapeHtml';

const { text, textMuted, brand, border, accent, accentMuted } = colors.light;

// A long record gets a smaller font so that it fits one page. No row is ever left out.
const FONT_SIZES = [
  { maxRowCount: 14, points: 10 },
  { maxRowCount: 22, points: 8.5 },
  { maxRowCount: Infinity, points: 7 },
];

const STYLES = `
  @page { size: A4; margin: 48pt; }
  body { margin: 0; color: ${text}; font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif;
    line-height: 1.35; overflow-wrap: break-word; -webkit-print-color-adjust: exact; }
  h1, h2 { font-family: Georgia, serif; font-weight: normal; }
  h1 { margin: 0.1em 0; font-size: 2.6em; }
  h2 { margin: 1.2em 0 0.3em; font-size: 1.45em; break-after: avoid; }
  p { margin: 0; white-space: pre-line; }
  header { padding-bottom: 1em; border-bottom: 1.5pt solid ${brand}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 0.3em 0.8em 0.3em 0; border-bottom: 0.5pt solid ${border}; text-align: left;
    vertical-align: top; }
  th:first-child { width: 37%; }
  th:last-child { width: 30%; }
  td:first-child { font-weight: 600; }
  th, footer, .muted { color: ${textMuted}; font-weight: normal; }
  th, footer, .overline { font-size: 0.85em; }
  footer { margin-top: 2em; }
  .overline { color: ${brand}; font-weight: 600; letter-spacing: 0.1em; text-transform: uppercase; }
  .alert { padding: 0.6em 0.9em; border-left: 3pt solid ${accent}; background: ${accentMuted};
    font-weight: 600; }`;

const renderCells = (tagName, cells) =>
  `<tr>${cells.map((cell) => `<${tagName}>${escapeHtml(cell || '–')}</${tagName}>`).join('')}</tr>`;

function renderSection({ heading, paragraph, isAlert, columns, rows = [] }) {
  const content =
    rows.length > 0
      ? `<table><thead>${renderCells('th', columns)}</thead>
         <tbody>${rows.map((cells) => renderCells('td', cells)).join('')}</tbody></table>`
      : `<p class="${isAlert ? 'alert' : 'muted'}">${escapeHtml(paragraph)}</p>`;
  return `<h2>${escapeHtml(heading)}</h2>${content}`;
}

/**
 * Returns a printable HTML page. All arguments are plain text. A section is
 * `{ heading, columns, rows }`, and shows its `paragraph` when it has no rows.
 */
export function renderPrintPage({ overline, title, subtitle, sections, footer }) {
  const rowCount = sections.flatMap((section) => section.rows ?? []).length;
  const { points } = FONT_SIZES.find(({ maxRowCount }) => rowCount <= maxRowCount);
  return `<!DOCTYPE html>
    <html>
      <head><meta charset="utf-8"><title>${escapeHtml(overline)}</title><style>${STYLES}</style></head>
      <body style="font-size: ${points}pt">
        <header>
          <p class="overline">${escapeHtml(overline)}</p>
          <h1>${escapeHtml(title)}</h1>
          <p class="muted">${escapeHtml(subtitle)}</p>
        </header>
        ${sections.map(renderSection).join('')}
        <footer>${escapeHtml(footer)}</footer>
      </body>
    </html>`;
}
