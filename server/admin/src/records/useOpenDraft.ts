import { useResourceContext } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import type { ContentRecord } from './recordType.ts';

/** Returns a function that opens the create page of the current resource, filled with `draft`. */
export function useOpenDraft(): (draft?: ContentRecord) => void {
  const navigate = useNavigate();
  const resource = useResourceContext();
  return draft => navigate(`/${resource}/create`, { state: { draft } });
}
