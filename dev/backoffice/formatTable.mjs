/** Aligns rows of cells in columns. */
export function formatTable(rows) {
  const widths = rows[0].map((_, index) => Math.max(...rows.map((row) => `${row[index]}`.length)));
  const formatRow = (row) => row.map((cell, index) => `${cell}`.padEnd(widths[index])).join('  ');
  return rows.map((row) => `  ${formatRow(row).trimEnd()}`).join('\n');
}
