import { AppError } from '@tilia/mobile/src/utils/AppError';
import { getDocument } from 'pdfjs-dist/build/pdf.mjs';
// Registers the worker on the main thread, so that the bundle needs no separate script.
import 'pdfjs-dist/build/pdf.worker.mjs';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

const ZOOMED_WIDTH = '220%';

async function renderPages(pdf, container) {
  const pixelWidth = container.clientWidth * 3;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: pixelWidth / page.getViewport({ scale: 1 }).width });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
    await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
    container.append(canvas);
  }
}

function toAppError(cause) {
  const code = cause.name === 'PasswordException' ? 'pdf_password_protected' : 'pdf_damaged';
  return new AppError(code, 'pdf.js cannot open the PDF', { cause });
}

/** Renders with pdf.js. A double click zooms. */
export function PdfView({ uri, onLoad, onPageChange, onError }) {
  const pagesRef = useRef(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const [isRendered, setIsRendered] = useState(false);
  const reportLoad = useEffectEvent((pageCount) => onLoad?.(pageCount));
  const reportError = useEffectEvent((error) => onError?.(toAppError(error)));

  useEffect(() => {
    const container = pagesRef.current;
    const loadingTask = getDocument({ url: uri, isEvalSupported: false });
    loadingTask.promise
      .then((pdf) => {
        reportLoad(pdf.numPages);
        return renderPages(pdf, container);
      })
      .catch((error) => loadingTask.destroyed || reportError(error))
      .finally(() => setIsRendered(true));
    return () => {
      loadingTask.destroy();
      container.replaceChildren();
    };
  }, [uri]);

  function reportVisiblePage({ currentTarget: { scrollTop, clientHeight, scrollHeight } }) {
    const pageCount = pagesRef.current.childElementCount;
    onPageChange?.(Math.ceil(((scrollTop + clientHeight / 2) / scrollHeight) * pageCount));
  }

  return (
    <div
      aria-busy={!isRendered}
      tabIndex={onPageChange && 0}
      style={{ position: 'absolute', inset: 0, overflow: onPageChange ? 'auto' : 'hidden' }}
      onScroll={reportVisiblePage}
      onDoubleClick={() => setIsZoomed(!isZoomed)}
    >
      <div ref={pagesRef} style={{ width: isZoomed ? ZOOMED_WIDTH : '100%' }} />
    </div>
  );
}
