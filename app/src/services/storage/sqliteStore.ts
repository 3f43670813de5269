import type { Change } from '@pleat/core/sync/registry';
import { noop } from 'es-toolkit';
import type { SqlDatabase } from '../device/Device.ts';
import type { Proposal } from '../lens/proposal.ts';
import { takeTurns } from './inTurn.ts';
import type { Checkpoint, Commit, KeptPhoto, LocalStore, QueueEntry, UnsentMessage } from './LocalStore.ts';
import { migrations } from './migrations.ts';

// Each call crosses to native code, so a whole list travels as one JSON parameter, and comes back as one string.
const statements: Record<keyof Commit, string> = {
  rows: `REPLACE INTO rows SELECT value ->> '$.type', value ->> '$.record.id', value FROM json_each(?)`,
  queue: `REPLACE INTO queue SELECT value ->> '$.position', value FROM json_each(?)`,
  photos: `REPLACE INTO photos SELECT value ->> '$.address', value FROM json_each(?)`,
  proposals: `REPLACE INTO proposals SELECT value ->> '$.id', value FROM json_each(?)`,
  outbox: `REPLACE INTO outbox SELECT value ->> '$.clientId', value FROM json_each(?)`,
  checkpoint: 'REPLACE INTO checkpoint VALUES (1, ?)',
  dropRows: `DELETE FROM rows WHERE (type, id) IN (SELECT value ->> '$.type', value ->> '$.id' FROM json_each(?))`,
  dropPositions: 'DELETE FROM queue WHERE position IN (SELECT value FROM json_each(?))',
  dropPhotos: 'DELETE FROM photos WHERE address IN (SELECT value FROM json_each(?))',
  dropProposals: 'DELETE FROM proposals WHERE id IN (SELECT value FROM json_each(?))',
  dropMessages: 'DELETE FROM outbox WHERE client_id IN (SELECT value FROM json_each(?))',
};
const parts = Object.keys(statements) as (keyof Commit)[];

const inTransaction = async (database: SqlDatabase, work: () => Promise<void>): Promise<void> => {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    await work();
    await database.execAsync('COMMIT');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already.
    await database.execAsync('ROLLBACK').catch(noop);
    throw error;
  }
};

const migrate = async (database: SqlDatabase): Promise<void> => {
  // Start-up reads the whole file, a page at a time. The page size must be set before the log is turned on.
  await database.execAsync('PRAGMA page_size = 32768; PRAGMA journal_mode = WAL');
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new Error('This database was written by a newer version of Pleat');
  if (version === migrations.length) return;
  const script = [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`].join('\n');
  await inTransaction(database, () => database.execAsync(script));
};

/** Takes over the database, and closes it if it cannot be used. */
export const openSqliteStore = async (database: SqlDatabase): Promise<LocalStore> => {
  try {
    await migrate(database);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  const inTurn = takeTurns();

  const read = async <T>(table: string): Promise<T[]> => {
    const sql = `SELECT '[' || coalesce(group_concat(body), '') || ']' AS list FROM ${table}`;
    const [row] = await database.getAllAsync<{ list: string }>(sql, []);
    return JSON.parse(row?.list ?? '[]') as T[];
  };

  return {
    load: () =>
      inTurn(async () => {
        const [rows, queue, photos, proposals, outbox, [checkpoint]] = await Promise.all([
          read<Change>('rows'),
          read<QueueEntry>('queue'),
          read<KeptPhoto>('photos'),
          read<Proposal>('proposals'),
          read<UnsentMessage>('outbox'),
          read<Checkpoint>('checkpoint'),
        ]);
        return { rows, queue: queue.sort((a, b) => a.position - b.position), photos, proposals, outbox, checkpoint };
      }),
    commit: (commit) => {
      const steps = parts
        .map((part) => ({ sql: statements[part], json: JSON.stringify(commit[part] ?? []) }))
        .filter(({ json }) => json !== '[]');
      const run = async (): Promise<void> => {
        for (const { sql, json } of steps) await database.runAsync(sql, [json]);
      };
      // A lone statement is a transaction already.
      return inTurn(() => (steps.length > 1 ? inTransaction(database, run) : run()));
    },
    replies: {
      keep: (path, reply) =>
        inTurn(() => database.runAsync('REPLACE INTO replies VALUES (?, ?)', [path, JSON.stringify(reply)])),
      read: (path) =>
        inTurn(async (): Promise<unknown> => {
          const [row] = await database.getAllAsync<{ body: string }>('SELECT body FROM replies WHERE path = ?', [path]);
          return JSON.parse(row?.body ?? 'null');
        }),
    },
    close: () => inTurn(() => database.closeAsync()),
  };
};
