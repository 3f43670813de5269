class ContentFreeError extends Error {}

const word = /^[\w.$-]{1,40}$/;
/** A line of a stack, as V8 and Hermes write it. */
const frame = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;
const causesFollowed = 4;

const typeOf = (error: Error): string => (error.name === 'Error' ? error.constructor.name : error.name);

const codesOf = (error: unknown, depth = 0): string[] => {
  if (!(error instanceof Error) || depth > causesFollowed) return [];
  const { status, code } = error as { status?: unknown; code?: unknown };
  const own = [status, code].filter((part) => typeof part === 'string' || typeof part === 'number').map(String);
  return [...own.filter((part) => word.test(part)), ...codesOf(error.cause, depth + 1)];
};

/** A stack begins with the message, whose own lines could pass for frames. */
const framesOf = ({ stack = '', message }: Error): string[] =>
  stack
    .replace(message, '')
    .split('\n')
    .filter((line) => frame.test(line));

/**
 * What a crash report may hold of an error: its type, its codes and where it was thrown. No message is kept, since
 * queries, parsers and schemas all quote their input. `summary` must be the program's own words.
 */
export const reportable = (error: unknown, summary: string): Error => {
  if (error instanceof ContentFreeError) return error;
  const codes = codesOf(error).join(' ');
  const report = new ContentFreeError(codes ? `${summary}: ${codes}` : summary);
  if (error instanceof Error) {
    if (word.test(typeOf(error))) report.name = typeOf(error);
    report.stack = [`${report.name}: ${report.message}`, ...framesOf(error)].join('\n');
  }
  return report;
};
