/** Long work that yields wherever it can pause, so that whoever runs it may do other things in between. */
export type Steps<Result = void> = Generator<void, Result, void>;

export const atOnce = <Result>(steps: Steps<Result>): Result => {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
};
