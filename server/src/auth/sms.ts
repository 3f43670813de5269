export type Sms = { to: string; text: string };
export type SmsGateway = { send: (sms: Sms) => Promise<void> };

export const smsGateway = (url: string, token: string | undefined): SmsGateway => ({
  send: async (sms) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify(sms),
      signal: AbortSignal.timeout(8000),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
  },
});
