import { SetupError } from './settings.ts';

const shutdownLimitMs = 20_000;

/** Runs a program until it is told to stop. `start` gives the function that stops it. */
export const runUntilStopped = async (start: () => Promise<() => Promise<void>>): Promise<void> => {
  try {
    const stop = await start();
    // Not `once`: npm passes on a Ctrl+C that the process has already had from the terminal.
    await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    setTimeout(() => process.exit(1), shutdownLimitMs);
    await stop();
    process.exit();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
};
