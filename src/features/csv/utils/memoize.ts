/** Caches `compute` by its text argument. An export repeats a few names and dates many times. */
export function memoize<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    if (!results.has(text)) {
      results.set(text, compute(text));
    }
    return results.get(text) as Result;
  };
}
