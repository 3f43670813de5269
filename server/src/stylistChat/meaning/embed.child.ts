import { readFile } from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import { modelPath } from '../../models/modelFile.ts';
import { loadRuntime } from '../../models/runtime.ts';
import { serve } from '../../models/serve.ts';
import { networkFile, tokenizerFile } from './files.ts';

const width = 384;
/** The longest input that the network was trained on. */
const longest = 128;

const load = async (folder: string): Promise<(texts: string[]) => Promise<Float32Array[]>> => {
  const { InferenceSession, Tensor } = await loadRuntime();
  const session = await InferenceSession.create(modelPath(folder, networkFile), { intraOpNumThreads: 1 });
  const tokenizer = new Tokenizer(JSON.parse(await readFile(modelPath(folder, tokenizerFile), 'utf8')) as object, {});

  return async (texts) => {
    // A long message keeps its opening and its end, where the question usually is.
    const rows = texts.map((text) => {
      const { ids } = tokenizer.encode(text);
      return ids.toSpliced(longest / 2, Math.max(0, ids.length - longest));
    });
    const length = Math.max(...rows.map((ids) => ids.length));
    const padded = (value: (id: number) => number): InstanceType<typeof Tensor> => {
      const data = new BigInt64Array(rows.length * length);
      for (const [row, ids] of rows.entries())
        data.set(
          ids.map((id) => BigInt(value(id))),
          row * length,
        );
      return new Tensor(data, [rows.length, length]);
    };
    const output = await session.run({
      input_ids: padded((id) => id),
      attention_mask: padded(() => 1),
      token_type_ids: padded(() => 0),
    });
    const states = output.last_hidden_state?.data as Float32Array;
    return rows.map((ids, row) => {
      const sums = new Float32Array(width).map((_, at) =>
        ids.reduce((total, _id, token) => total + (states[(row * length + token) * width + at] ?? 0), 0),
      );
      const size = Math.hypot(...sums);
      return sums.map((value) => value / size);
    });
  };
};

serve(load(process.argv[2] ?? ''));
