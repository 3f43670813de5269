import { runUntilStopped } from './lifecycle.ts';
import { serve } from './serve.ts';
import { loadEnvironment, readSettings } from './settings.ts';

await runUntilStopped(() => serve(readSettings(loadEnvironment())));
