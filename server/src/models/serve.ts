import type { Answer, Question } from './runner.ts';

export type Handler<Input, Output> = (input: Input) => Output | Promise<Output>;

/** The child's half of `createRunner`. It is sent no input until `handler` has loaded, and ends if that fails. */
export const serve = <Input, Output>(handler: Promise<Handler<Input, Output>>): void => {
  const answer = async ({ id, input }: Question<Input>): Promise<Answer<Output>> => {
    try {
      return { id, output: await (await handler)(input) };
    } catch (error) {
      return { id, error: error instanceof Error ? error : new Error(String(error)) };
    }
  };
  process.on('message', (question: Question<Input>) => void answer(question).then((reply) => process.send?.(reply)));
  void handler.then(() => process.send?.('ready'));
  // An answer sent just as the parent dies fails before the child has heard of that.
  for (const end of ['disconnect', 'error']) process.on(end, () => process.exit());
};
