import { Box } from '@mui/material';
import { useGetList, useResourceContext } from 'react-admin';
import { useFormState } from 'react-hook-form';
import type { AdminChange } from '../api/types.ts';
import { Section } from '../components/Section.tsx';
import { ChangeRow } from './ChangeRow.tsx';

/** The latest changes of the record in the surrounding form. */
export function RecordHistory({ recordId }: { recordId: string }) {
  const resource = useResourceContext();
  // A revert reloads the form, which would discard unsaved edits.
  const { isDirty } = useFormState();
  const { data: changes } = useGetList<AdminChange>('changes', {
    filter: { resource, recordId },
    pagination: { page: 1, perPage: 10 },
  });

  if (!changes?.length) {
    return null;
  }
  return (
    <Section title="Recent changes">
      <Box component="ul" sx={{ my: -1.5, p: 0 }}>
        {changes.map(change => (
          <ChangeRow key={change.id} change={change} isRevertDisabled={isDirty} />
        ))}
      </Box>
    </Section>
  );
}
