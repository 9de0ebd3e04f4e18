import { FILE_EXTENSIONS } from '../../constants/mediaTypes';
import { createPathAllocator } from '../archivePaths';
import { formatAmountCell, formatDateCell, formatTextCell, serializeCsv } from '../csv';
import { getRowName } from '../submissions/labels';

/** By the key of the heading. The private note and the insurer's payment are not for this office. */
const COLUMNS = {
  'beihilfe.archive.columns.number': ({ number }) => number,
  'costs.export.columns.invoiceDate': ({ row }) => formatDateCell(row.invoice?.invoiceDate),
  'costs.export.columns.treatmentDate': ({ row }) => formatDateCell(row.invoice?.treatmentDate),
  'costs.export.columns.person': ({ personName }) => formatTextCell(personName),
  'costs.export.columns.provider': ({ name }) => formatTextCell(name),
  'costs.export.columns.reference': ({ row }) => formatTextCell(row.invoice?.reference),
  'costs.export.columns.amount': ({ row }) => formatAmountCell(row.shares.amountCents),
  'beihilfe.archive.columns.percent': ({ row }) => row.shares.rates?.beihilfePercent,
  'costs.export.columns.beihilfePending': ({ row }) =>
    formatAmountCell(row.shares.beihilfe.expectedCents),
  'beihilfe.archive.columns.files': ({ pages }) =>
    formatTextCell(pages.map(({ path }) => path).join(', ')),
};

/** Returns the archive's `pages` as `{ file, path }`, numbered like the lines of its `list`. */
export function buildBeihilfeArchive(rows, { t, namesById }) {
  const allocatePath = createPathAllocator();
  const listPath = allocatePath({ name: t('beihilfe.archive.list'), extension: 'csv' });
  const padNumber = (number) => String(number).padStart(2, '0');
  const lines = rows.map((row, rowIndex) => {
    const name = getRowName(row, t);
    const number = rowIndex + 1;
    const pages = row.files.map((file, index) => ({
      file,
      path: allocatePath({
        name: `${padNumber(number)}-${padNumber(index + 1)} ${name}`,
        extension: FILE_EXTENSIONS[file.mediaType],
      }),
    }));
    return { row, name, number, pages, personName: namesById.get(row.shares.insuredId) };
  });
  const text = serializeCsv([
    Object.keys(COLUMNS).map((key) => t(key)),
    ...lines.map((line) => Object.values(COLUMNS).map((getCell) => getCell(line))),
  ]);
  return { list: { path: listPath, text }, pages: lines.flatMap(({ pages }) => pages) };
}
