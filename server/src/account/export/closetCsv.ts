import Papa from 'papaparse';
import type { ExportOptions } from '@pleat/core/api/account';
import { mediaIdOf } from '@pleat/core/api/media';
import type { Piece } from '@pleat/core/records/piece';
import { isLive } from '@pleat/core/sync/merge';
import { photoFile } from '../format.ts';

const formula = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/u;
const month =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?';
/** A size of 8/10 would become a date, 00 a zero and 1E5 a hundred thousand. */
const numberOrDate = new RegExp(
  String.raw`^(?=.*\d)([\d\s.,:/%()+\-\p{Sc}]|(?<=\d)e|[ap]m|${month})+$|^(true|false)$`,
  'isu',
);
const shownAsTyped = /^(0|[1-9]\d{0,9})$/;

/** An apostrophe keeps a spreadsheet from running or converting what the member typed. */
export const asText = (value: string | null): string | null =>
  value && !shownAsTyped.test(value) && (formula.test(value) || numberOrDate.test(value)) ? `'${value}` : value;

const list = (values: string[]): string | null => asText(values.join(', '));
const yesOrNo = (value: boolean): string => (value ? 'yes' : 'no');
const fileOf = (url: string | null): string | null => {
  const id = url && mediaIdOf(url);
  return id ? photoFile(id) : null;
};

const columns: Record<string, (piece: Piece, options: ExportOptions) => string | number | null> = {
  Name: ({ name }) => asText(name),
  Category: ({ category }) => category,
  Subcategory: ({ subcategory }) => asText(subcategory),
  Colours: ({ colors }) => list(colors),
  Pattern: ({ pattern }) => pattern,
  Material: ({ material }) => material,
  Seasons: ({ seasons }) => list(seasons),
  Occasions: ({ occasions }) => list(occasions),
  Tags: ({ tags }) => list(tags),
  Brand: ({ brand }) => asText(brand),
  Size: ({ size }) => asText(size),
  Price: ({ price }, { decimalComma }) => (price && decimalComma ? price.replace('.', ',') : price),
  Currency: ({ price, currency }) => price && currency,
  Bought: ({ purchaseMonth }) => purchaseMonth,
  Wears: ({ wearCount }) => wearCount,
  'Last worn': ({ lastWornOn }) => lastWornOn,
  Laundry: ({ laundry }) => laundry,
  Favourite: ({ favorite }) => yesOrNo(favorite),
  Archived: ({ archived }) => yesOrNo(archived),
  Notes: ({ notes }) => asText(notes),
  Photo: ({ imageUrl }) => fileOf(imageUrl),
  Cutout: ({ cutoutUrl }) => fileOf(cutoutUrl),
};

export async function* closetCsv(pages: AsyncIterable<Piece[]>, options: ExportOptions): AsyncGenerator<string> {
  const lines = (rows: unknown[][]): string =>
    `${Papa.unparse(rows, { delimiter: options.decimalComma ? ';' : ',', quotes: true })}\r\n`;
  // Without the byte order mark, Excel reads UTF-8 as the system's code page.
  yield Papa.BYTE_ORDER_MARK + lines([Object.keys(columns)]);
  for await (const page of pages) {
    const rows = page.filter(isLive).map((piece) => Object.values(columns).map((cell) => cell(piece, options)));
    if (rows.length > 0) yield lines(rows);
  }
}
