import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Without accents, and with punctuation as spaces, so that "zoe" finds "Zoë" and "linen" finds "all.linen". */
const plain = (text: SQLWrapper | string): SQL =>
  sql`regexp_replace(regexp_replace(normalize(${text}, NFKD), '[\\u0300-\\u036f]', '', 'g'), '[[:punct:]]', ' ', 'g')`;

export const nameWords = (name: SQLWrapper): SQL => sql`to_tsvector('simple', ${plain(name)})`;

/** The name holds every typed word. The last may be unfinished. */
export const nameMatches = (name: SQLWrapper, typed: string): SQL =>
  sql`${nameWords(name)} @@ (nullif(plainto_tsquery('simple', ${plain(typed)})::text, '') || ':*')::tsquery`;
