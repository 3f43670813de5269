/** A fault in a merchant's file, whose message tells the operator where it is and what to do. */
export class FeedError extends Error {
  constructor(message: string, line?: number) {
    super(line === undefined ? message : `Line ${line}: ${message}`);
  }
}
