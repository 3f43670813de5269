import { type Column, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import type { Queries } from './database.ts';

/** Stands in a query for a value that comes with each call. */
export type Slot<Value = string> = Placeholder<string, Value>;

type Values<Slots> = { [At in keyof Slots]: Slots[At] extends Slot<infer Value> ? Value : never };
type Statement<Result> = { execute: (values: Record<string, unknown>) => Promise<Result> };
export type Preparable<Result> = { prepare: (name: string) => Statement<Result> };

let statements = 0;

/**
 * For the queries that most requests make: building and planning one costs several times more than running it. This
 * does both once for each connection. `build` takes a slot in the place of each argument.
 */
export const prepared = <Slots extends Slot<unknown>[], Result>(
  build: (db: Queries, ...slots: Slots) => Preparable<Result>,
): ((db: Queries, ...values: Values<Slots>) => Promise<Result>) => {
  const name = `pleat_${++statements}`;
  const slots = range(1, build.length).map((at) => sql.placeholder(String(at - 1))) as Slots;
  // The pool has one session, and the transactions of each connection share another.
  const bySession = new WeakMap<object, Statement<Result>>();
  return (db, ...values) => {
    const statement = bySession.get(db._.session) ?? build(db, ...slots).prepare(name);
    bySession.set(db._.session, statement);
    return statement.execute(Object.fromEntries(values.entries()));
  };
};

/** The subquery hides the list's length from the planner, which would otherwise plan again for each list. */
export const isAnyOf = (column: Column, values: Slot<string[]>): SQL => {
  const list = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${values}::${list})::${list})`;
};
