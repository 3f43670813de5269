import { resolve } from 'node:path';
import { SetupError } from '../settings.ts';
import { readArguments } from './arguments.ts';
import { importFeed } from './importFeed.ts';
import { FeedError } from './reading/feedError.ts';
import { progressOf, reportOf } from './report.ts';

try {
  const { file, dryRun, ...given } = readArguments(process.argv.slice(2));
  // npm runs a script in the project's root, and says where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const options = { ...given, onRead: progressOf('Reading'), onSorted: progressOf(dryRun ? 'Checking' : 'Importing') };
  // Without the `--` before the file, npm keeps --dry-run for itself, and still runs the script.
  const dry = dryRun || process.env.npm_config_dry_run === 'true';
  const run = dry ? importFeed : (await import('./importToDatabase.ts')).importToDatabase;
  console.log(reportOf(await run(path, options)).join('\n'));
} catch (error) {
  if (error instanceof FeedError) console.error(`${error.message} Nothing was changed.`);
  else console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
