import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { codeMinutes, type CodeRequest, type SignedIn, type VerifyRequest } from '@pleat/core/api/auth';
import type { Context } from '../context.ts';
import { ApiError, invalid } from '../http/errors.ts';
import { type Identity, signInAs } from './accounts.ts';
import { issueCode, redeemCode } from './codes.ts';

const identityOf = ({ sms }: Context, { email, phone = '' }: CodeRequest): Identity => {
  if (email) return { provider: 'email', subject: email };
  if (!sms) throw invalid('phone', 'This server does not offer sign-in by phone.');
  const number = parsePhoneNumberFromString(phone);
  // Other kinds cannot take a text, or charge the sender a premium for it.
  if (!number?.getType()?.includes('MOBILE'))
    throw invalid('phone', 'That is not a mobile number. Check it and its country code.');
  return { provider: 'phone', subject: number.number };
};

const deliver = async (
  { mail, sms, log }: Context,
  { provider, subject: to }: Identity,
  code: string,
): Promise<void> => {
  const subject = `${code} is your Pleat code`;
  const text = `${subject}. It works once, for ${codeMinutes} minutes. If you didn't ask for it, you can ignore this message.`;
  try {
    await (provider === 'phone' ? sms?.send({ to, text }) : mail.send({ to, subject, text }));
  } catch (err) {
    log.error({ err, provider }, 'A sign-in code could not be sent');
    throw provider === 'phone'
      ? new ApiError(503, 'sms_failed', 'We could not send the code. Check the number and try again.')
      : new ApiError(503, 'mail_failed', 'We could not send the code. Check the address and try again.');
  }
};

export const sendCode = async (context: Context, request: CodeRequest, clientAddress: string): Promise<void> => {
  const identity = identityOf(context, request);
  await issueCode(context, identity.subject, clientAddress, (code) => deliver(context, identity, code));
};

export const verifyCode = async (
  context: Context,
  { email, phone, code, ...hints }: VerifyRequest,
): Promise<SignedIn> => {
  const identity = identityOf(context, { email, phone });
  await redeemCode(context.db, identity.subject, code);
  return signInAs(context.db, identity, hints);
};
