import { printAsync, printToFileAsync } from 'expo-print';

// A4 in points. Android ignores `margins` and reads the HTML's @page rule, which iOS ignores.
const PAGE = { width: 595, height: 842, margins: { top: 48, right: 48, bottom: 48, left: 48 } };

export const printer = {
  /** Opens the print dialog. It also resolves when the user cancels. */
  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE });
    } catch (error) {
      // iOS rejects when the dialog closes without printing.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  /** Returns the URI of a temporary PDF. */
  createPdf: async (html) => (await printToFileAsync({ html, ...PAGE })).uri,
};
