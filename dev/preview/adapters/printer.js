import { files } from './files';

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

  /** A page cannot write a PDF, so the file holds the HTML that the phone would convert. */
  createPdf: (html) =>
    files.writeTemporaryFile({ name: 'print.html', bytes: new TextEncoder().encode(html) }),
};
