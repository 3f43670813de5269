import type { TestLogin } from '../server/testLogin.ts';
import type { SampleName } from './sampleAccounts.ts';

export type SeededLogin = TestLogin & { sample?: SampleName };

export const testLogins: SeededLogin[] = [
  { email: 'womenswear@pleat.test', displayName: 'Womenswear sample', role: 'member', sample: 'womenswear' },
  { email: 'menswear@pleat.test', displayName: 'Menswear sample', role: 'member', sample: 'menswear' },
  { email: 'moderator@pleat.test', displayName: 'Moderator', role: 'moderator' },
];
