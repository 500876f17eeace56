import initSqlJs from 'sql.js';

/** Opens the bytes of an SQLite file. Resolves to a function from a query to its rows, as lists. */
export async function queryDatabase(bytes) {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  return (sql, parameters) => database.exec(sql, parameters)[0]?.values ?? [];
}
