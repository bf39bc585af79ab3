import initSqlJs from 'sql.js';

/** An in-memory SQLite database with the interface of expo-sqlite's. */
export async function createSqlDriver() {
  const sqlite = new (await initSqlJs()).Database();
  return {
    execAsync: async (source) => void sqlite.exec(source),
    runAsync: async (source, parameters) => sqlite.run(source, parameters),
    async getAllAsync(source, parameters) {
      const [{ columns, values } = { values: [] }] = sqlite.exec(source, parameters);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    },
  };
}
