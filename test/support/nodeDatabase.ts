import sqlite from 'node-sqlite3-wasm';
import type { SqlDatabase, SqlValue } from '../../app/src/services/device/Device.ts';

/** Real SQLite under Node, behind the interface that expo-sqlite has on a phone. */
export const nodeDatabase = (file = ':memory:'): SqlDatabase => {
  const database = new sqlite.Database(file);
  // This build has no shared memory, so it keeps a write-ahead log only when it has the file to itself. Waiting for
  // the disk would slow the tests, and hide from a benchmark how the rest of the work grows.
  database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF');
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) => database.all(sql, params) as Row[],
    closeAsync: async () => database.close(),
  };
};
