import { useNotify, useRedirect, useResourceContext } from 'react-admin';
import type { ContentRecord } from './recordType.ts';

/** Returns the callback that confirms a save and goes back to the list. */
export function useSaveSuccess(noun: string): (record: ContentRecord) => void {
  const notify = useNotify();
  const redirect = useRedirect();
  const resource = useResourceContext();
  return ({ isPublished }) => {
    notify(isPublished ? `The ${noun} is published.` : `The ${noun} is saved as a draft.`);
    redirect('list', resource);
  };
}
