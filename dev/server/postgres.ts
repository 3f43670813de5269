import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { env } from 'node:process';
import pg from 'pg';
import { SetupError } from '@pleat/server/settings';

/** The local server and the current user, by the socket that `psql` would use. */
const localServerUrl = (): string => {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = env;
  const socketFolder = ['/var/run/postgresql', '/tmp'].find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = PGHOST ?? socketFolder ?? 'localhost';
  return `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}`;
};

/** The address of a database on the server at DATABASE_URL. The database which that setting names is left alone. */
export const databaseUrl = (name: string): string =>
  // Not `new URL`, which refuses PostgreSQL's `user@/database?host=` form.
  (env.DATABASE_URL || localServerUrl()).replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${encodeURIComponent(name)}`);

const explain = (error: unknown, { user = '', host, port }: pg.Client): SetupError => {
  const { code, message } = error as pg.DatabaseError;
  if (code === '28000' && message.includes('does not exist')) {
    return new SetupError(
      `PostgreSQL has no role "${user}": create it with \`sudo -u postgres createuser --createdb ${user}\`.`,
    );
  }
  if (code?.startsWith('28') || message.includes('password')) {
    return new SetupError(
      `PostgreSQL did not let "${user}" in: set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT, for a role that may create databases.`,
    );
  }
  return new SetupError(
    `PostgreSQL cannot be reached at ${host}:${port} (${message || String(code)}): start it, or set DATABASE_URL to a server that is running.`,
  );
};

/** Runs `work` on a connection to the server's maintenance database. */
export const administer = async <T>(work: (admin: pg.Client) => Promise<T>): Promise<T> => {
  const admin = new pg.Client({ connectionString: databaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
  await admin.connect().catch((error: unknown) => {
    throw explain(error, admin);
  });
  try {
    return await work(admin);
  } catch (error) {
    if ((error as pg.DatabaseError).code !== '42501') throw error;
    const role = pg.escapeIdentifier(admin.user ?? '');
    throw new SetupError(
      `The role ${role} may not create databases: allow it with \`sudo -u postgres psql -c 'alter role ${role} createdb'\`.`,
    );
  } finally {
    await admin.end();
  }
};

export const hasDatabase = async (admin: pg.Client, name: string): Promise<boolean> =>
  (await admin.query('select from pg_database where datname = $1', [name])).rowCount === 1;

export const createDatabase = async (admin: pg.Client, name: string, template = 'template0'): Promise<void> => {
  await admin.query(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
};
