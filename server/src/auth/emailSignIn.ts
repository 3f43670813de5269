import { codeMinutes, type SignedIn, type VerifyRequest } from '@pleat/core/api/auth';
import type { Context } from '../context.ts';
import { ApiError } from '../http/errors.ts';
import { signInAs } from './accounts.ts';
import { issueCode, redeemCode } from './codes.ts';

const send = async (context: Context, email: string, code: string): Promise<void> => {
  const text = [
    `Your code for signing in to Pleat is ${code}.`,
    `It works once, for ${codeMinutes} minutes. If you didn't ask for it, you can ignore this message.`,
  ].join('\n\n');
  await context.mail.send({ to: email, subject: `${code} is your Pleat code`, text }).catch((err: unknown) => {
    context.log.error({ err }, 'A sign-in code could not be mailed');
    throw new ApiError(503, 'mail_failed', 'We could not send the code. Check the address and try again.');
  });
};

export const mailCode = (context: Context, email: string, clientAddress: string): Promise<void> =>
  issueCode(context, email, clientAddress, (code) => send(context, email, code));

export const verifyMailedCode = async (
  { db }: Context,
  { email, code, ...hints }: VerifyRequest,
): Promise<SignedIn> => {
  await redeemCode(db, email, code);
  return signInAs(db, { provider: 'email', subject: email }, hints);
};
