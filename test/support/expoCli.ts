import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in a workspace, without the network, and gives what it printed. */
export const expo = async (workspace: 'app' | 'dev', args: string[], env: Record<string, string> = {}) => {
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], {
    cwd: new URL(`../../${workspace}`, import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
    maxBuffer: Infinity,
  });
  return stdout;
};
