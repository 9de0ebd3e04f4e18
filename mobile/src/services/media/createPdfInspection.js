import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../utils/AppError';

const INSPECTION_TIMEOUT_MS = 30_000;

/**
 * Passes a PDF to the mounted `PdfInspector`. The native viewer opens in a moment what a
 * JavaScript parser needs minutes for on Hermes.
 */
export function createPdfInspection() {
  const store = createStore(() => ({ request: null }));
  const mutex = new Mutex();

  /** Rejects with an AppError if the PDF is damaged or needs a password. */
  function countPages(uri) {
    return mutex.runExclusive(async () => {
      let timeoutId;
      try {
        return await new Promise((resolve, reject) => {
          timeoutId = setTimeout(
            () =>
              reject(
                new AppError(
                  'pdf_damaged',
                  `The PDF did not open within ${INSPECTION_TIMEOUT_MS} ms`,
                ),
              ),
            INSPECTION_TIMEOUT_MS,
          );
          store.setState({ request: { uri, resolve, reject } });
        });
      } finally {
        clearTimeout(timeoutId);
        store.setState({ request: null });
      }
    });
  }

  return { store, countPages };
}
