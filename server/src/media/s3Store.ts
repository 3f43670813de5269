import { once } from 'es-toolkit';
import type { S3Settings } from './settings.ts';
import type { MediaStore } from './store.ts';

/** For a whole call with its retries. The SDK itself would wait for ever on a store that stalls. */
const timeoutMs = 15_000;

export const s3Store = (settings: S3Settings): MediaStore => {
  const Bucket = settings.S3_BUCKET;
  const client = once(async () => {
    const { S3 } = await import('@aws-sdk/client-s3');
    // With all of these given, the SDK has no reason to ask a metadata service or any host of Amazon's.
    return new S3({
      endpoint: settings.S3_ENDPOINT,
      region: settings.S3_REGION,
      credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
      defaultsMode: 'standard',
      forcePathStyle: true,
      // Many compatible stores refuse the checksums that the SDK adds by default.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
    });
  });
  const inTime = (): { abortSignal: AbortSignal } => ({ abortSignal: AbortSignal.timeout(timeoutMs) });

  return {
    put: async (Key, Body) => {
      await (await client()).putObject({ Bucket, Key, Body }, inTime());
    },
    get: async (Key) => {
      try {
        const { Body } = await (await client()).getObject({ Bucket, Key }, inTime());
        return Body && Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if ((error as Error).name === 'NoSuchKey') return undefined;
        throw error;
      }
    },
    remove: async (Key) => {
      await (await client()).deleteObject({ Bucket, Key }, inTime());
    },
  };
};
