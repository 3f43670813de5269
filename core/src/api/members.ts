import { z } from 'zod';
import { id, text } from '../records/fields.ts';
import { pageOf } from './pages.ts';

/** All that one member learns of who another is. */
export const publicMemberSchema = z.object({ id, displayName: z.string(), avatarUrl: z.string().nullable() });
export type PublicMember = z.infer<typeof publicMemberSchema>;

export const memberPageSchema = pageOf(publicMemberSchema);

export const memberProfileSchema = publicMemberSchema.extend({
  looks: z.int(),
  followers: z.int(),
  following: z.int(),
  /** Whether the viewer follows this member. */
  followed: z.boolean(),
});
export type MemberProfile = z.infer<typeof memberProfileSchema>;

export const followLists = ['followers', 'following'] as const;
export type FollowList = (typeof followLists)[number];

export const shortestMemberSearch = 2;

export const memberSearchQuery = z.object({ q: text(100).min(shortestMemberSearch) });
