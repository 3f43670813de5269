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
