import { z } from 'zod';
import { type AiQueue, type AiRun, defineAiKind } from '@pleat/server/ai/kind';
import { aiFeature } from '@pleat/server/ai/feature';
import { ApiError } from '@pleat/server/http/errors';

const input = z.object({ act: z.enum(['answer', 'hold', 'crash', 'refuse', 'babble']) });
const output = z.object({ words: z.array(z.string()) });
type Output = z.infer<typeof output>;

export type HeldRun = AiRun<unknown, Output> & { answer: (output: Output) => void };

/** AI sessions with two kinds that act as their input says. A run told to hold goes to `onHold`. */
export const scriptedAi = (onHold: (run: HeldRun) => void, onCommit?: (sessionId: string) => void) => {
  const kind = (name: 'chat' | 'lens', queue: AiQueue) =>
    defineAiKind({
      name,
      queue,
      input,
      output,
      admit: (_context, request) => {
        if (request.input.act === 'refuse')
          throw new ApiError(422, 'missing_categories', 'Add shoes.', { missing: ['shoes'] });
      },
      run: async (_context, run) => {
        if (run.input.act === 'crash') throw new Error('A detail for the log alone');
        if (run.input.act === 'hold') return new Promise<Output>((answer) => onHold({ ...run, answer }));
        return (run.input.act === 'babble' ? {} : { words: ['hello'] }) as Output;
      },
      commit: async (_tx, { sessionId }) => onCommit?.(sessionId),
    });
  return [aiFeature, { aiKinds: [kind('chat', 'styling'), kind('lens', 'vision')] }];
};
