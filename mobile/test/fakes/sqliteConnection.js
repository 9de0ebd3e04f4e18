import initSqlJs from 'sql.js';

/**
 * The part of expo-sqlite's connection that the app uses, on a real SQLite engine in memory. It
 * starts empty, or from the database file `fileBytes`.
 */
export async function openMemoryConnection({ fileBytes } = {}) {
  const sqlite = new (await initSqlJs()).Database(fileBytes);
  return {
    serializeAsync: async () => sqlite.export(),
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
    async prepareAsync(sql) {
      const statement = sqlite.prepare(sql);
      return {
        executeAsync: async (parameters) => statement.run(parameters),
        finalizeAsync: async () => statement.free(),
      };
    },
    async getAllAsync(sql, parameters) {
      const statement = sqlite.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    },
    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
