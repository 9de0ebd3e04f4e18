import { sumBy } from '../../utils/sumBy';

// An A4 page inside its margins, in points.
const PAGE = { width: 499, height: 746 };
const ONE_PAGE_FONT_SIZES = [10, 9, 8, 7];
const MULTI_PAGE_FONT_SIZE = 8.5;
const CHART_HEIGHT = 170;
// In multiples of the font size. The character's width includes the gaps that wrapping leaves.
const CHARACTER_WIDTH = 0.56;
const LINE_HEIGHT = 1.35;
const ROW_PADDING = 0.7;
const HEADING_HEIGHT = 4.2;
const HEADER_AND_FOOTER_HEIGHT = 11;

function countLines(printText, { percent, fontSize }) {
  const lineLength = (PAGE.width * percent) / 100 / (CHARACTER_WIDTH * fontSize);
  const lines = [printText].flat().flatMap((text) => (text || '–').split('\n'));
  return sumBy(lines, ({ length }) => Math.ceil(length / lineLength));
}

function estimateSectionHeight(section, fontSize) {
  const { chartHtml, columns, columnPercents = [], items = [], rows = [] } = section;
  function estimateRowHeight(cells) {
    const lineCounts = cells.map((cell, index) =>
      countLines(cell, { percent: columnPercents[index] ?? 100 / columns.length, fontSize }),
    );
    return Math.max(...lineCounts) * LINE_HEIGHT + ROW_PADDING;
  }
  const contentHeight =
    rows.length > 0
      ? sumBy([columns, ...rows], estimateRowHeight)
      : countLines(items.flat().join(', '), { percent: 100, fontSize }) * LINE_HEIGHT;
  return (HEADING_HEIGHT + contentHeight) * fontSize + (chartHtml ? CHART_HEIGHT : 0);
}

/**
 * Returns the largest font size in points at which `sections` are estimated to fit one page. If
 * none fits, returns MULTI_PAGE_FONT_SIZE.
 */
export function chooseFontSize(sections) {
  const rowCount = sumBy(sections, ({ rows = [] }) => rows.length);
  const fitsOnePage = (fontSize) =>
    rowCount * LINE_HEIGHT * fontSize < PAGE.height &&
    HEADER_AND_FOOTER_HEIGHT * fontSize +
      sumBy(sections, (section) => estimateSectionHeight(section, fontSize)) <=
      PAGE.height;
  return ONE_PAGE_FONT_SIZES.find(fitsOnePage) ?? MULTI_PAGE_FONT_SIZE;
}
