/** Caches `compute` by its text argument. An export repeats a few names and dates many times. */
export function memoize<Text extends string, Result>(compute: (text: Text) => Result) {
  const results = new Map<Text, Result>();
  return (text: Text): Result => {
    if (!results.has(text)) {
      results.set(text, compute(text));
    }
    return results.get(text) as Result;
  };
}
