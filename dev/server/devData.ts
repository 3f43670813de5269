import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { administer, createDatabase, databaseUrl, hasDatabase } from './postgres.ts';

export type DevData = { name: string; url: string; mediaFolder: string };

const dataFolder = join(import.meta.dirname, '../../.data');

/** The name is kept beside the photos, so that no other checkout finds this database without them. */
const rememberedName = (): string => {
  const file = join(dataFolder, 'database-name');
  mkdirSync(dataFolder, { recursive: true });
  if (!existsSync(file)) writeFileSync(file, `pleat_dev_${randomBytes(3).toString('hex')}`);
  return readFileSync(file, 'utf8').trim();
};

export const prepareDevData = async (): Promise<DevData> => {
  const name = process.env.DEV_DATABASE || rememberedName();
  await administer(async (admin) => {
    if (!(await hasDatabase(admin, name))) await createDatabase(admin, name);
  });
  return { name, url: databaseUrl(name), mediaFolder: join(dataFolder, name) };
};
