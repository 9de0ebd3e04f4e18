import { files } from './files';
import { renderHtmlToPdf } from '../rendering';

export const printer = {
  /** Prints from a hidden frame with the title "Print". */
  async printHtml(html) {
    const frame = document.createElement('iframe');
    frame.title = 'Print';
    frame.hidden = true;
    frame.srcdoc = html;
    frame.addEventListener('load', () => frame.contentWindow.print());
    document.querySelector('iframe[title="Print"]')?.remove();
    document.body.append(frame);
  },

  createPdf: async (html) =>
    files.writeTemporaryFile({ name: 'print.pdf', bytes: await renderHtmlToPdf(html) }),
};
