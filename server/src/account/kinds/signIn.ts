import { eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { identities, sessions, users } from '../../auth/tables.ts';
import { devices } from '../../push/tables.ts';
import type { RecordKind } from './kind.ts';

const account: RecordKind = {
  name: 'account',
  key: users.id,
  includes: [identities],
  fields: {
    ...getTableColumns(users),
    identities: sql`(
      select json_agg(json_build_object('provider', provider, 'subject', subject))
      from ${identities} where user_id = ${users}.id)`,
  },
  ofMember: (memberId) => eq(users.id, memberId),
};

/** Without their tokens. */
const signedInPhones: RecordKind = {
  name: 'sessions',
  key: sessions.id,
  includes: [devices],
  fields: {
    ...pick(getTableColumns(sessions), ['createdAt', 'expiresAt']),
    pushPlatform: sql`(select platform from ${devices} where session_id = ${sessions}.id)`,
  },
  ofMember: (memberId) => eq(sessions.userId, memberId),
};

export const signInKinds = [account, signedInPhones];
