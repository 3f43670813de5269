import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { emailSchema, phoneSchema, roles } from '@pleat/core/api/auth';
import { identities, users } from '../auth/tables.ts';
import type { Db } from '../db/database.ts';
import { SetupError } from '../settings.ts';

const storedPhone = phoneSchema.transform((typed) => typed.replace(/[^+\d]/g, ''));
const commandLine = z.tuple([z.union([emailSchema, storedPhone]), z.enum(roles)]);

/** Takes the command's arguments, an address and a role, and gives the line to print. */
export const grantRole = async (db: Db, args: string[]): Promise<string> => {
  const { data } = commandLine.safeParse(args);
  if (!data) throw new SetupError(`Usage: npm run role -- <email address or phone number> <${roles.join('|')}>`);
  const [address, role] = data;

  const account = db
    .select({ id: identities.userId })
    .from(identities)
    .where(and(inArray(identities.provider, ['email', 'phone']), eq(identities.subject, address)));
  const { rowCount } = await db.update(users).set({ role }).where(inArray(users.id, account));
  if (!rowCount) throw new SetupError(`No account has the address ${address}. Its owner must sign in once first.`);
  return `${address} is now a ${role}.`;
};
