/** Damages the row `collection/id` of the fake database. */
export function damageRow({ database }, rowKey) {
  database.rows.get(rowKey).payload[30] ^= 1;
}

/** Flips a bit of one column in a SQLite row. `bitIndex` wraps around at the value's length. */
export async function flipBit(connection, { collection, id, column, bitIndex }) {
  const condition = 'WHERE collection = ? AND id = ?';
  const [{ bytes }] = await connection.getAllAsync(
    `SELECT CAST(${column} AS BLOB) AS bytes FROM encrypted_rows ${condition}`,
    [collection, id],
  );
  bytes[Math.floor(bitIndex / 8) % bytes.length] ^= 1 << (bitIndex % 8);
  const type = column === 'payload' ? 'BLOB' : 'TEXT';
  await connection.runAsync(
    `UPDATE OR IGNORE encrypted_rows SET ${column} = CAST(? AS ${type}) ${condition}`,
    [bytes, collection, id],
  );
}
