import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useDataProvider, useListContext, useNotify, useRefresh } from 'react-admin';
import type { ContentRecord } from './recordType.ts';

/** Publishes the selected drafts of the current page. */
export function PublishButton() {
  const { data = [], resource, selectedIds, onUnselectItems } = useListContext<ContentRecord>();
  const dataProvider = useDataProvider();
  const notify = useNotify();
  const refresh = useRefresh();
  const drafts = data.filter(record => selectedIds.includes(record.id) && !record.isPublished);

  const publication = useMutation({
    async mutationFn() {
      for (const draft of drafts) {
        const published = { ...draft, isPublished: true };
        await dataProvider.update(resource, { id: draft.id, data: published, previousData: draft });
      }
    },
    onSuccess() {
      notify('The drafts are published.');
      onUnselectItems();
    },
    onError: error => notify(`Some drafts are not published. ${error.message}`, { type: 'error' }),
    onSettled: () => refresh(),
  });

  return (
    <Button
      variant="contained"
      loading={publication.isPending}
      onClick={() => publication.mutate()}
    >
      Publish
    </Button>
  );
}
