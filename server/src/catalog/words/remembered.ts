const capacity = 20_000;
const longestText = 120;

/**
 * A feed repeats its categories, colours and words many thousand times, and the common ones come early.
 * Nothing is evicted, because making room for each title that is seen once costs more than reading it.
 */
export const remembered = <Result extends object>(compute: (text: string) => Result): ((text: string) => Result) => {
  const results = new Map<string, Result>();
  return (text) => {
    const result = results.get(text) ?? compute(text);
    if (results.size < capacity && text.length <= longestText) results.set(text, result);
    return result;
  };
};
