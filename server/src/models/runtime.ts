export type Runtime = typeof import('onnxruntime-node');

/** ONNX Runtime reads the telemetry switch as it loads, so it must never be imported statically. */
export const loadRuntime = async (): Promise<Runtime> => {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return import('onnxruntime-node');
};
