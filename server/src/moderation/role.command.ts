import { openDatabase } from '../db/database.ts';
import { createLog } from '../log.ts';
import { loadEnvironment, readSettings, SetupError } from '../settings.ts';
import { grantRole } from './role.ts';

try {
  const db = openDatabase(readSettings(loadEnvironment()).DATABASE_URL, createLog('error'));
  console.log(await grantRole(db, process.argv.slice(2)).finally(() => db.$client.end()));
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
