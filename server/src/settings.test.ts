import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));

test('the example file is enough to start, and an empty value counts as unset', () => {
  const settings = readSettings({ ...example, PORT: '', WEATHER_URL: '' });
  expect([settings.HOST, settings.PORT, settings.WEATHER_URL]).toEqual(['127.0.0.1', 4000, undefined]);
});

test('every fault is named at once, without its value', () => {
  expect(() => readSettings({ ...example, MEDIA_DIR: undefined, SMTP_URL: 'user:secret@host', PORT: 'web' })).toThrow(
    /^Check .*\n {2}SMTP_URL must be an smtp:\/\/ or smtps:\/\/ address\n {2}MEDIA_DIR is not set\n {2}PORT must be a number from 0 to 65535$/,
  );
});

test('a bucket needs its address and keys, and takes the place of the folder', () => {
  expect(() => readSettings({ ...example, S3_BUCKET: 'photos' })).toThrow(
    /MEDIA_DIR must be unset.*S3_ENDPOINT must be.*S3_ACCESS_KEY_ID is not set.*S3_SECRET_ACCESS_KEY is not set/s,
  );
});

test('a process must have something to do', () => {
  expect(() => readSettings({ ...example, RUN_API: 'false', RUN_WORKERS: 'false' })).toThrow('cannot both be false');
});
