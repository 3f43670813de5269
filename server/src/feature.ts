import type { Capabilities } from '@pleat/core/api/health';
import type { SQL } from 'drizzle-orm';
import type { Member } from './access/member.ts';
import type { AiKind } from './ai/kind.ts';
import type { Context } from './context.ts';
import type { Tx } from './db/database.ts';
import type { App } from './http/app.ts';
import type { MessageRow } from './messages/tables.ts';

export type Job = (context: Context, payload: unknown) => Promise<void>;

/** What one folder adds to the server. */
export type Feature = {
  routes?: (app: App, context: Context) => void | Promise<void>;
  aiKinds?: AiKind[];
  /** Background work by name, queued with `addJob` or `cron`. */
  jobs?: Record<string, Job>;
  /** A job's name, and its crontab pattern in UTC. */
  cron?: Record<string, string>;
  capabilities?: (context: Context) => Capabilities | Promise<Capabilities>;
  /** How far each capability that is loading has come, from 0 to 1. */
  progress?: (context: Context) => Record<string, number>;
  /** Queries that each select one column of media URLs. Images that none selects are swept. */
  mediaInUse?: SQL[];
  /** Whether this feature shows the member an image that someone else owns. */
  grantsMedia?: (context: Context, member: Member, image: { url: string; ownerId: string }) => Promise<boolean>;
  /** The URLs of the images that were made from one that its owner deletes, and that go with it. */
  mediaMadeFrom?: (tx: Tx, url: string) => Promise<string[]>;
  /** Runs inside the transaction in which an owner deletes an image. */
  onMediaErased?: (tx: Tx, image: { url: string; ownerId: string }) => Promise<void>;
  /** Runs once a message is stored. The recipients leave out its sender, and anyone blocked or suspended. */
  onMessage?: (context: Context, sent: { message: MessageRow; recipientIds: string[] }) => Promise<void>;
  /** The server listens only after this returns, so slow work goes on in the background. */
  start?: (context: Context) => void | Promise<void>;
  stop?: (context: Context) => void | Promise<void>;
};
