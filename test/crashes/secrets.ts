import { z } from 'zod';

export const secrets = {
  photo: 'UklGRlYAAABXRUJQVlA4WAoAAAAQ',
  tryOnImage: 'a3c1f6de-5b7e-4c11-9d52-0e6b1f7c2a90',
  token: 'kX9_vQ2mLr8Tz4Wb7Yc1Nd5Fg3Hj6Ps0Ae-Ui2Ko4Mq',
  message: 'rendezvous',
};

/** Its later lines look like those of a stack. */
export const content = [
  `${secrets.message} data:image/webp;base64,${secrets.photo}`,
  `    at ${secrets.message} (file:///photos/${secrets.tryOnImage}.jpg:1:2)`,
  `ws://localhost/ws?token=${secrets.token}`,
].join('\n');

const raise = (thrown: unknown) => {
  throw thrown;
};

/** Each throws something that quotes the content. */
export const failures = [
  () => JSON.parse(content),
  () => z.strictObject({}).parse({ [content]: 1 }),
  () => raise(Object.assign(new TypeError('Upload', { cause: new Error(content) }), { code: secrets.token, content })),
  () => raise(content),
  () => raise({ [secrets.message]: content }),
];
