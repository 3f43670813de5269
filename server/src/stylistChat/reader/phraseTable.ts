/** Turns comma-separated lists, keyed by what they mean, into `[phrase, meaning]` pairs. */
export const phraseTable = <Meaning extends string>(lists: Partial<Record<Meaning, string>>): [string, Meaning][] =>
  (Object.entries(lists) as [Meaning, string][]).flatMap(([meaning, list]) =>
    [...phraseSet(list)].map((phrase): [string, Meaning] => [phrase, meaning]),
  );

export const phraseSet = (list: string): Set<string> => new Set(list.split(',').map((phrase) => phrase.trim()));
