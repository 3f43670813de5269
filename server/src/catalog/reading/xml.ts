import { SaxesParser } from 'saxes';
import { FeedError } from './feedError.ts';
import { longestRecord, type Row } from './row.ts';

const googleNamespace = 'base.google.com/ns/1.0';
const deepest = 20;

/** Gives each RSS item or Atom entry its own children, so the price inside `g:shipping` is never taken for its own. */
export const readXml = async (text: AsyncIterable<string>, onRow: (row: Row) => void): Promise<void> => {
  const parser = new SaxesParser();
  let prefix = 'g:';
  let depth = 0;
  let item: { line: number; depth: number; own: Map<string, string>; plain: Map<string, string> } | undefined;
  let content = '';
  let unfinished = 0;

  const collect = (piece: string): void => void (content += piece);
  parser.on('text', collect);
  parser.on('cdata', collect);
  parser.on('error', ({ message }) => {
    throw new FeedError(`The XML is cut off or broken: ${message.replace(/^[\d:]+ |\.$/g, '')}.`, parser.line);
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > deepest)
      throw new FeedError('The XML is nested deeper than any feed. Is a tag left open?', parser.line);
    if (depth === 1) {
      const declared = Object.keys(attributes).find((key) => attributes[key]?.endsWith(googleNamespace));
      if (declared) prefix = `${declared.slice('xmlns:'.length)}:`;
    }
    if (!item || depth === item.depth + 1) content = '';
    if (name === 'item' || name === 'entry') item ??= { line: parser.line, depth, own: new Map(), plain: new Map() };
  });
  parser.on('closetag', ({ name, attributes: { href, rel = 'alternate' } }) => {
    if (item?.depth === depth) {
      const { line, own, plain } = item;
      onRow({ line, get: (field) => own.get(field) ?? plain.get(field) ?? '' });
      item = undefined;
      unfinished = 0;
    } else if (item?.depth === depth - 1 && rel === 'alternate') {
      const [fields, field] = name.startsWith(prefix) ? [item.own, name.slice(prefix.length)] : [item.plain, name];
      const value = (href ?? content).trim();
      if (value && !fields.has(field)) fields.set(field, value);
    }
    depth--;
  });

  for await (const piece of text) {
    unfinished += piece.length;
    if (unfinished > longestRecord)
      throw new FeedError('No item ends here. Is a tag left open?', item?.line ?? parser.line);
    // Shop plug-ins often print a blank line before the declaration, which XML forbids.
    parser.write(parser.position === 0 ? piece.replace(/^(\s+)(<\?xml[^>]*>)/, '$2$1') : piece);
  }
  parser.close();
};
