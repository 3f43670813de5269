import { noop } from 'es-toolkit';
import { loadRuntime } from './runtime.ts';
import { serve } from './serve.ts';

// It answers only if ONNX Runtime loads on this machine, and reads no weights.
serve(loadRuntime().then(() => noop));
