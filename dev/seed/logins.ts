import type { Role } from '@pleat/core/api/auth';
import type { SampleName } from './sampleAccounts.ts';

export type TestLogin = { email: string; displayName: string; role: Role; sample?: SampleName };

export const testLogins: TestLogin[] = [
  { email: 'womenswear@pleat.test', displayName: 'Womenswear sample', role: 'member', sample: 'womenswear' },
  { email: 'menswear@pleat.test', displayName: 'Menswear sample', role: 'member', sample: 'menswear' },
  { email: 'moderator@pleat.test', displayName: 'Moderator', role: 'moderator' },
];
