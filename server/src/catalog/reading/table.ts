import { Readable } from 'node:stream';
import { maxBy, memoize, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { FeedError } from './feedError.ts';
import { columnKey, lineBreaksIn, longestRecord, type Row } from './row.ts';

/** `columns` are those that mark the layout, each with the names that it goes by. */
export type Layout = { name: string; columns: string[][] };
export type Header<L extends Layout = Layout> = { layout: L; line: number; delimiter: string; keys: string[] };

const delimiters = [',', ';', '\t', '|'];
const titleLines = 50;

/** The header is the first line that has a known layout's columns, so titles and blank rows may stand above it. */
export const findHeader = <L extends Layout>(opening: string, layouts: L[]): Header<L> => {
  const readings = opening.split('\n', titleLines).flatMap((text, index) =>
    delimiters.flatMap((delimiter) => {
      const keys = (Papa.parse<string[]>(text, { delimiter }).data[0] ?? []).map(columnKey);
      return layouts.map((layout) => {
        const missing = layout.columns.filter((names) => !names.some((name) => keys.includes(columnKey(name))));
        return { layout, line: index + 1, delimiter, keys, missing, share: 1 - missing.length / layout.columns.length };
      });
    }),
  );
  const best = maxBy(readings, ({ share }) => share);
  if (best?.share === 1) return best;
  if (!best || best.share <= 0.5)
    throw new FeedError(`No line has the column names of a known feed: ${layouts.map(({ name }) => name).join(', ')}.`);
  const lacking = best.missing.flat().map((name) => `"${name}"`);
  throw new FeedError(`This looks like ${best.layout.name}, but has no column ${lacking.join(' or ')}.`, best.line);
};

/** A blank row, or the sums that a spreadsheet puts under a table. */
const holdsNoProduct = (cells: string[]): boolean => {
  const first = cells.findIndex((cell) => cell.trim() !== '');
  const isSum = /^(grand |sub)?(total|sum)s?:?$/i.test(cells[first] ?? '');
  return first === -1 || (isSum && !/\p{L}{4}/u.test(cells.slice(first + 1).join(' ')));
};

export const readTable = async (
  text: AsyncIterable<string>,
  header: Header,
  onRow: (row: Row) => void,
): Promise<void> => {
  const { keys, delimiter } = header;
  const columnOf = memoize((name: string): number => {
    const column = keys.indexOf(columnKey(name));
    if (column === keys.lastIndexOf(columnKey(name))) return column;
    throw new FeedError(`Two columns are named "${name}". Remove or rename one.`, header.line);
  });
  let nextLine = 1;
  let unfinished = 0;

  const take = ({ data: cells, errors: [fault] }: Papa.ParseStepResult<string[]>): void => {
    const line = nextLine;
    nextLine += 1 + sumBy(cells, lineBreaksIn);
    unfinished = 0;
    if (fault?.code === 'MissingQuotes') throw new FeedError('A quote is never closed. Is the file cut off?', line);
    if (fault) throw new FeedError('A quoted value has a quote inside it that is not doubled.', line);
    if (line <= header.line || holdsNoProduct(cells)) return;
    // With a cell too few or too many, some other number may stand in the price's column.
    if (cells.length !== keys.length) {
      const cause =
        cells.length < keys.length ? 'Is the file cut off?' : 'Put quotes around values that hold the separator.';
      throw new FeedError(`The header has ${keys.length} columns, and this row has ${cells.length}. ${cause}`, line);
    }
    // Exports that were joined into one file repeat their header.
    if (cells.every((cell, column) => columnKey(cell) === keys[column])) return;
    onRow({ line, get: (name) => (columnOf(name) < 0 ? '' : (cells[columnOf(name)] ?? '').trim()) });
  };

  async function* bounded(): AsyncGenerator<string> {
    for await (const piece of text) {
      unfinished += piece.length;
      if (unfinished > longestRecord) throw new FeedError('This row never ends. Is a quote left open?', nextLine);
      yield piece;
    }
  }

  const stream = Readable.from(bounded(), { highWaterMark: 1 });
  await new Promise((complete, error) => {
    // Papa Parse stops listening at the first fault, and a file may have a second.
    stream.on('error', error);
    Papa.parse<string[]>(stream, { delimiter, newline: '\n', step: take, complete, error });
  }).finally(() => stream.destroy());
};
