import type { ReactNode } from 'react';
import { Pagination, useListContext } from 'react-admin';
import { EmptyState } from '../components/EmptyState.tsx';
import { QueryState } from '../components/QueryState.tsx';

/** `ListContent` shows a failure in place, so the list needs no notification of it. */
export const SILENT_QUERY_OPTIONS = { onError: () => {} };

interface ListContentProps {
  emptyTitle: string;
  emptyMessage: string;
  children: ReactNode;
}

/** Shows `children` and the pagination once the list has records, and its other states until then. */
export function ListContent({ emptyTitle, emptyMessage, children }: ListContentProps) {
  const { data, error, refetch } = useListContext();
  if (error || !data) {
    return <QueryState error={error} onRetry={refetch} />;
  }
  if (data.length === 0) {
    return <EmptyState title={emptyTitle} message={emptyMessage} />;
  }
  return (
    <>
      {children}
      <Pagination rowsPerPageOptions={[]} />
    </>
  );
}
