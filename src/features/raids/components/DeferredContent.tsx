import { type PropsWithChildren, useDeferredValue } from 'react';

/** Mounts `children` in a background render after the first frame. For content below the fold. */
export function DeferredContent({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
