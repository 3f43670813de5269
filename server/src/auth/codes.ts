import { randomInt } from 'node:crypto';
import dayjs from 'dayjs';
import { and, eq, gt, sql } from 'drizzle-orm';
import { codeLength, codeMinutes } from '@pleat/core/api/auth';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { ApiError } from '../http/errors.ts';
import { type RateLimit, spend } from '../http/rateLimit.ts';
import { hashSecret } from './secrets.ts';
import { loginCodes } from './tables.ts';

const maxTries = 5;

const hourly = (name: string, points: number, whose: string): RateLimit => ({
  name,
  points,
  seconds: 3600,
  message: `${whose} can ask for ${points} codes an hour. Try again later.`,
});
const perAddress = hourly('code-address', 5, 'One address');
const perClient = hourly('code-client', 100, 'One network');

const hashCode = (address: string, code: string): string => hashSecret(`${address} ${code}`);

const refused = (code: string, message: string): ApiError => new ApiError(422, code, message, { field: 'code' });
const expired = (): ApiError =>
  refused('expired_code', 'That code has expired or was already used. Ask for a new one.');

/** Delivers a new code in place of any earlier one. A failed delivery costs the address nothing. */
export const issueCode = async (
  context: Context,
  address: string,
  clientAddress: string,
  deliver: (code: string) => Promise<void>,
): Promise<void> => {
  await spend(context, perClient, clientAddress);
  const refund = await spend(context, perAddress, hashSecret(address));

  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
  await deliver(code).catch(async (error: unknown) => {
    await refund();
    throw error;
  });

  const fresh = { codeHash: hashCode(address, code), tries: 0, expiresAt: dayjs().add(codeMinutes, 'minute').toDate() };
  await context.db
    .insert(loginCodes)
    .values({ address, ...fresh })
    .onConflictDoUpdate({ target: loginCodes.address, set: fresh });
};

export const redeemCode = async (db: Db, address: string, code: string): Promise<void> => {
  // The try is counted before it is judged, so parallel guesses get no more than their five.
  const [issued] = await db
    .update(loginCodes)
    .set({ tries: sql`${loginCodes.tries} + 1` })
    .where(and(eq(loginCodes.address, address), gt(loginCodes.expiresAt, new Date())))
    .returning();
  if (!issued) throw expired();
  if (issued.tries > maxTries) throw refused('expired_code', 'That code was tried too often. Ask for a new one.');

  const codeHash = hashCode(address, code);
  if (issued.codeHash !== codeHash) throw refused('wrong_code', 'That code is not right. Use the latest one we sent.');

  const used = await db
    .delete(loginCodes)
    .where(and(eq(loginCodes.address, address), eq(loginCodes.codeHash, codeHash)));
  if (!used.rowCount) throw expired();
};
