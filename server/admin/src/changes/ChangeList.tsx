import { Box, Card } from '@mui/material';
import { ListBase, useListContext } from 'react-admin';
import type { AdminChange } from '../api/types.ts';
import { Page } from '../components/Page.tsx';
import { ListContent, SILENT_QUERY_OPTIONS } from '../records/ListContent.tsx';
import { ChangeRow } from './ChangeRow.tsx';

function ChangeRows() {
  const { data } = useListContext<AdminChange>();
  return (
    <Box component="ul" sx={{ m: 0, px: 2.5, py: 1 }}>
      {data?.map(change => (
        <ChangeRow key={change.id} change={change} />
      ))}
    </Box>
  );
}

export function ChangeList() {
  return (
    <ListBase perPage={25} queryOptions={SILENT_QUERY_OPTIONS}>
      <Page title="History" subtitle="Every change, newest first.">
        <Card>
          <ListContent
            emptyTitle="No changes yet"
            emptyMessage="Everything that editors save appears here."
          >
            <ChangeRows />
          </ListContent>
        </Card>
      </Page>
    </ListBase>
  );
}
