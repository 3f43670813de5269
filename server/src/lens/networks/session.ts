import { mapValues } from 'es-toolkit';
import { loadRuntime } from '../../models/runtime.ts';
import type { Model } from './graph.ts';

export type Tensor<Data = Float32Array> = { data: Data; dims: readonly number[] };
export type Inputs = Record<string, Tensor<Float32Array | Int32Array>>;
export type Session<Output extends string> = (inputs: Inputs) => Promise<Record<Output, Tensor>>;
export type OpenSession = <Output extends string>(model: Model) => Promise<Session<Output>>;

/** Opens models on the CPU, and tells `onRun` the milliseconds that each run took. */
export const cpuSessions =
  (threads: number, onRun?: (milliseconds: number) => void): OpenSession =>
  async <Output extends string>({ bytes, folder }: Model) => {
    const { InferenceSession, Tensor } = await loadRuntime();
    const session = await InferenceSession.create(bytes, {
      intraOpNumThreads: threads,
      logSeverityLevel: 3,
      enableMemPattern: false,
      extra: {
        // Each session has its own threads, which would otherwise spin on the cores that the next one needs.
        session: { model_external_initializers_file_folder_path: folder, force_spinning_stop: '1' },
      },
    });
    return async (inputs: Inputs) => {
      // The runtime starts each run from setImmediate. Starting the clock there too leaves out the wait for others.
      let start = 0;
      setImmediate(() => {
        start = performance.now();
      });
      const outputs = await session.run(mapValues(inputs, ({ data, dims }) => new Tensor(data, dims)));
      onRun?.(performance.now() - start);
      return mapValues(outputs, ({ data, dims }) => ({ data, dims })) as Record<Output, Tensor>;
    };
  };
