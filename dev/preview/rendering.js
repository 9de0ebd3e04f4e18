// The UMD build, because Metro cannot load the tslib 1 that the ES build imports.
import { PDFDocument } from 'pdf-lib/dist/pdf-lib.min';

const PAGE = { width: 595, height: 842, margin: 48 };
const PIXELS_PER_POINT = 4 / 3;
const PAGE_SCALE = 2;

export async function renderSvgToJpeg(svg, scale = 1) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return new Uint8Array(await blob.arrayBuffer());
}

function wrapPageInSvg(html) {
  const page = new DOMParser().parseFromString(html, 'text/html');
  page.body.style.padding = `${PAGE.margin}pt`;
  return `<svg xmlns="http://www.w3.org/2000/svg" style="background: white"
      width="${PAGE.width * PIXELS_PER_POINT}" height="${PAGE.height * PIXELS_PER_POINT}">
    <foreignObject width="100%" height="100%">
      ${new XMLSerializer().serializeToString(page.documentElement)}
    </foreignObject>
  </svg>`;
}

export const renderHtmlToJpeg = (html, scale) => renderSvgToJpeg(wrapPageInSvg(html), scale);

/** A web page cannot print to a file, so the PDF holds a picture of the first A4 page. */
export async function renderHtmlToPdf(html) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const image = await pdf.embedJpg(await renderHtmlToJpeg(html, PAGE_SCALE));
  const { width, height } = PAGE;
  pdf.addPage([width, height]).drawImage(image, { width, height });
  return pdf.save();
}
