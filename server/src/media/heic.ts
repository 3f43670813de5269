import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { childEntry, childExecArgv } from '../paths.ts';

// The decoder blocks its event loop for a second and takes 400 MB, so it gets a process, and one runs at a time.
const oneAtATime = pLimit(1);

export const heicToPng = (file: Buffer): Promise<Buffer> =>
  oneAtATime(async () => {
    const decoding = promisify(execFile)(process.execPath, [...childExecArgv, childEntry('media/heic')], {
      encoding: 'buffer',
      maxBuffer: 16 * 2 ** 20,
      timeout: 60_000,
      killSignal: 'SIGKILL',
    });
    // A child that dies early breaks the pipe, and its exit already reports that.
    decoding.child.stdin?.on('error', noop).end(file);
    return (await decoding).stdout;
  });
