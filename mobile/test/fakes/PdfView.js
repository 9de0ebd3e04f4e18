import { useEffect, useEffectEvent } from 'react';

import { AppError } from '../../src/utils/AppError';

/** Returns bytes for which the fake viewer reports `pageCount`, or fails with `errorCode`. */
export function buildPdfBytes({ pageCount = 1, errorCode, title } = {}) {
  const properties = JSON.stringify({ pageCount, errorCode, title });
  return new TextEncoder().encode(`%PDF-1.7\n${properties}\nstartxref\n0\n%%EOF\n`);
}

export function createFakePdfView(files) {
  return function PdfView({ uri, onLoad, onError }) {
    const reportResult = useEffectEvent((bytes) => {
      const { pageCount, errorCode } = JSON.parse(new TextDecoder().decode(bytes).split('\n')[1]);
      if (errorCode) onError?.(new AppError(errorCode, 'The fake viewer cannot open the PDF'));
      else onLoad?.(pageCount);
    });
    useEffect(() => reportResult(files.temporaryFiles.get(uri)), [uri]);
    return null;
  };
}
