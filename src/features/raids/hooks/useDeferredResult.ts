import { useEffect, useState } from 'react';

/**
 * Runs the memoized, synchronous `compute` after the render that needs it. Returns undefined at
 * first, and the previous result until a new `compute` has run.
 */
export function useDeferredResult<Result>(compute: () => Result): Result | undefined {
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    // A call inside the updater sends an exception to the error boundary.
    const timer = setTimeout(() => setResult(() => compute()), 0);
    return () => clearTimeout(timer);
  }, [compute]);
  return result;
}
