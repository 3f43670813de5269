import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../test/support/testServer.ts';
import { s3Store } from './s3Store.ts';

const address = process.env.TEST_S3_URL;
const reason = address ? '' : ' (skipped: TEST_S3_URL is not set to a test store, as http://KEY:SECRET@HOST:PORT)';

/** A bucket of the test's own, which goes when the test ends. */
const newBucket = async () => {
  const { S3 } = await import('@aws-sdk/client-s3');
  const { origin: endpoint, username: accessKeyId, password: secretAccessKey } = new URL(address);
  const [Bucket, region, credentials] = [`pleat-test-${randomUUID()}`, 'us-east-1', { accessKeyId, secretAccessKey }];
  const s3 = new S3({ endpoint, region, credentials, defaultsMode: 'standard', forcePathStyle: true });
  const keys = async () => (await s3.listObjectsV2({ Bucket })).Contents?.map(({ Key }) => Key) ?? [];
  await s3.createBucket({ Bucket });
  onTestFinished(async () => {
    for (const Key of await keys()) await s3.deleteObject({ Bucket, Key });
    await s3.deleteBucket({ Bucket });
  });
  const env = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: Bucket,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  };
  return { env, keys };
};

describe.skipIf(!address)(`photos in an S3-compatible store${reason}`, () => {
  test('are kept in both sizes, served to their owner alone after a restart, and deleted', async () => {
    const { env, keys } = await newBucket();
    const server = await startTestServer({ env: { ...env, MEDIA_DIR: undefined } });
    onTestFinished(server.stop);
    const [ana, ben] = [await server.signIn(), await server.signIn()];
    const url = await ana.uploadPhoto();
    const [full, thumb] = await keys();
    expect([full, thumb]).toEqual([expect.stringMatching(/-full.webp$/), expect.stringMatching(/-thumb.webp$/)]);

    await server.restart();
    const { body } = await ana.get(url);
    expect([body.toString('latin1', 8, 12), body]).toEqual(['WEBP', await s3Store(env).get(full)]);
    expect([(await ben.get(url)).status, (await ana.delete(url)).status, await keys()]).toEqual([404, 204, []]);
  });

  test('a missing file is no error, but a wrong key never passes for one', async () => {
    const { env } = await newBucket();
    expect([await s3Store(env).get('missing'), await s3Store(env).remove('missing')]).toEqual([undefined, undefined]);
    await expect(s3Store({ ...env, S3_SECRET_ACCESS_KEY: 'wrong' }).get('missing')).rejects.toThrow(/signature/i);
  });
});
