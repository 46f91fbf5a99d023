import { useEffect, useState } from 'react';

/** Returns whether a persisted store has read its stored state. It is false on the first render. */
export function useIsStoreLoaded({ loaded }: { loaded: Promise<void> }): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => void loaded.then(() => setIsLoaded(true)), [loaded]);
  return isLoaded;
}
