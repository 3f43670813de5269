/** One record of a table, or one item of an XML feed. */
export type Row = {
  line: number;
  /** The trimmed value under a column's name, or '' where there is none. */
  get: (name: string) => string;
};

/** No product takes this many characters, so a record that does has lost its closing quote or tag. */
export const longestRecord = 2_000_000;

/** `image_link`, `Image Link` and `g:image_link` are one column. */
export const columnKey = (name: string): string => name.toLowerCase().replace(/^\s*g:|[^a-z0-9]/g, '');

export const lineBreaksIn = (text: string): number => {
  let count = 0;
  for (let at = text.indexOf('\n'); at !== -1; at = text.indexOf('\n', at + 1)) count++;
  return count;
};
