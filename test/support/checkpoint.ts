import { sql } from 'drizzle-orm';
import type { Db } from '@pleat/server/db/database';

/** Copies every account's rows, and gives the function that puts them back. Far quicker than making them again. */
export const checkpoint = async (db: Db) => {
  const { rows: tables } = await db.execute<{ name: string; columns: string }>(sql`
    select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns
    where table_schema = 'public' and table_name not like 'place%' and is_generated = 'NEVER'
    group by table_name`);
  const copies = tables.map(({ name }) => `create table kept.${name} as table ${name}`);
  await db.$client.query(['create schema kept', ...copies].join(';'));

  // In one statement, since foreign keys are checked at its end.
  const inserts = tables.map(
    ({ name, columns }, place) => `step${place} as (
      insert into ${name} (${columns}) overriding system value select ${columns} from kept.${name} on conflict do nothing)`,
  );
  const everyRow = tables.map(({ name }) => `select to_jsonb(t) as row from ${name} t`).join(' union all ');

  return {
    restore: () => db.$client.query(`delete from users; with ${inserts.join()} select`),
    rowsOf: async (userId: string) => {
      const { rows } = await db.execute(sql`
        select row from (${sql.raw(everyRow)}) as everything
        where coalesce(row ->> 'owner_id', row ->> 'user_id', row ->> 'sender_id', row ->> 'id') = ${userId} order by row`);
      return rows;
    },
  };
};
