import { splitKeyIntoGroups } from './syncKey';
import colors from '../../constants/colors.json';
import { escapeHtml } from '../../utils/escapeHtml';

const STYLE = `
  @page { margin: 24mm; }
  body { font: 12pt/1.5 sans-serif; color: ${colors.light.text}; }
  h1, h2 { font-family: Georgia, serif; font-weight: normal; color: ${colors.light.brand}; }
  .key { margin: 10mm 0; padding: 8mm; border: 1pt solid; border-radius: 4mm;
    font: bold 20pt monospace; text-align: center; }`;

/** Returns the HTML document for printing `syncKey`. */
export function buildSyncKeyHtml({ syncKey, fingerprint, date, language, t }) {
  const getText = (name, values) => escapeHtml(t(`sync.printout.${name}`, values));
  return `<!doctype html>
<html lang="${language}">
  <head><meta charset="utf-8"><title>${getText('title')}</title><style>${STYLE}</style></head>
  <body>
    <h1>${getText('title')}</h1>
    <p>${getText('details', { date, fingerprint })}</p>
    <p class="key">${splitKeyIntoGroups(syncKey).join(' ')}</p>
    <h2>${getText('keepTitle')}</h2>
    <p>${getText('keepMessage')}</p>
    <h2>${getText('restoreTitle')}</h2>
    <p>${getText('restoreMessage')}</p>
  </body>
</html>`;
}
