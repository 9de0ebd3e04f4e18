import { chooseFontSize } from './printFontSize';
import colors from '../../constants/colors.json';
import { escapeHtml } from '../../utils/escapeHtml';

const { text, textMuted, brand, border, accent, accentMuted, warningMuted } = colors.light;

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
  td { white-space: pre-line; }
  td:first-child { font-weight: 600; }
  .figures { table-layout: auto; }
  .figures:has(th:nth-child(7)) { font-size: 7pt; }
  .figures th { width: auto; }
  .figures td { font-weight: normal; overflow-wrap: anywhere; }
  .figures td:first-child, .figures td.figure { white-space: nowrap; }
  .figures .total td { font-weight: 600; }
  .figure { text-align: right; }
  th, footer, .muted { color: ${textMuted}; font-weight: normal; }
  th, footer, .overline { font-size: 0.85em; }
  footer { margin-top: 2em; }
  .overline { color: ${brand}; font-weight: 600; letter-spacing: 0.1em; text-transform: uppercase; }
  .alert { padding: 0.6em 0.9em; border-left: 3pt solid ${accent}; background: ${accentMuted};
    font-weight: 600; }
  mark { background: ${warningMuted}; color: ${text}; }
  mark i { font-weight: normal; }
  td mark, td mark span, .alert mark span { display: block; }
  .alert mark { background: none; }
  .note { margin-top: 1em; padding: 0.6em 0.9em; background: ${warningMuted}; }`;

/** @typedef {string | string[]} PrintText Plain text, or the alternatives of a disputed value. */

/** Escapes every character that could end a CSS string or its style element. */
const escapeCssString = (value) =>
  value.replace(/["\\<\n\r\f]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `);

/** Says on every sheet whose it is and whether one is missing. iOS ignores these margin boxes. */
function buildPageFooterStyle(...printTexts) {
  const label = printTexts.map((printText) => [printText].flat().join(' / ')).join(' · ');
  const font = `color: ${textMuted}; font: 7.5pt sans-serif;`;
  return `
  @page {
    @bottom-left { content: "${escapeCssString(label)}"; ${font} }
    @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${font} }
  }`;
}

function renderText(printText, orLabel) {
  const [first, ...others] = [printText].flat().map((part) => escapeHtml(part || '–'));
  if (others.length === 0) return first ?? '–';
  const otherSpans = others.map((other) => `<span><i>${escapeHtml(orLabel)}</i> ${other}</span>`);
  return `<mark><span>${first}</span> ${otherSpans.join(' ')}</mark>`;
}

function renderTable(
  { columns, columnPercents = [], rows, totalRow, figureColumnCount = 0 },
  render,
) {
  const renderClass = (name, isSet) => (isSet ? ` class="${name}"` : '');
  const renderWidth = (percent) => (percent ? ` style="width: ${percent}%"` : '');
  function renderRow(tagName, cells) {
    const renderCell = (cell, index) =>
      `<${tagName}${renderClass('figure', index >= columns.length - figureColumnCount)}${renderWidth(columnPercents[index])}>${render(cell)}</${tagName}>`;
    return `<tr${renderClass('total', cells === totalRow)}>${cells.map(renderCell).join('')}</tr>`;
  }
  const bodyRows = totalRow ? [...rows, totalRow] : rows;
  return `<table${renderClass('figures', figureColumnCount > 0)}><thead>${renderRow('th', columns)}</thead>
         <tbody>${bodyRows.map((cells) => renderRow('td', cells)).join('')}</tbody></table>`;
}

function renderSection(section, render) {
  const { heading, chartHtml = '', items = [], isAlert, rows = [] } = section;
  const content =
    rows.length > 0
      ? renderTable(section, render)
      : `<p class="${isAlert ? 'alert' : 'muted'}">${items.map(render).join(', ')}</p>`;
  return `<h2>${render(heading)}</h2>${chartHtml}${content}`;
}

/**
 * Returns a printable HTML page from `PrintText`s. A section is `{ heading, columns, rows }`, and
 * shows its `items` as a paragraph when it has no rows. Its last `figureColumnCount` columns hold
 * amounts, which a `totalRow` can sum, and `columnPercents` sets all widths. Its `chartHtml` is
 * inserted unescaped. An optional `warning` precedes the sections, as
 * does `conflictNote` if there are alternatives.
 */
export function renderPrintPage({
  overline,
  title,
  subtitle,
  sections,
  footer,
  orLabel,
  conflictNote,
  warning,
}) {
  const render = (printText) => renderText(printText, orLabel);
  const header = `<header>
          <p class="overline">${render(overline)}</p>
          <h1>${render(title)}</h1>
          <p class="muted">${render(subtitle)}</p>
        </header>`;
  const content = sections.map((section) => renderSection(section, render)).join('');
  const hasAlternatives = `${header}${content}`.includes('<mark>');
  const notes = [warning, hasAlternatives && conflictNote].filter(Boolean);
  return `<!DOCTYPE html>
    <html>
      <head><meta charset="utf-8"><title>${escapeHtml(overline)}</title><style>${STYLES}${buildPageFooterStyle(title, subtitle)}</style></head>
      <body style="font-size: ${chooseFontSize(sections)}pt">
        ${header}
        ${notes.map((note) => `<p class="note">${escapeHtml(note)}</p>`).join('')}
        ${content}
        <footer>${escapeHtml(footer)}</footer>
      </body>
    </html>`;
}
