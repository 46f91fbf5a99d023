import { Button, Stack } from '@mui/material';
import { Copy, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { DeleteWithConfirmButton, EditBase, Form, useEditContext } from 'react-admin';
import { RequestError } from '../api/client.ts';
import { useCatalog } from '../catalog/CatalogProvider.tsx';
import { RecordHistory } from '../changes/RecordHistory.tsx';
import { Page } from '../components/Page.tsx';
import { QueryState } from '../components/QueryState.tsx';
import { FormToolbar } from './FormToolbar.tsx';
import type { ContentRecord, RecordType } from './recordType.ts';
import { StatusBadges } from './StatusBadges.tsx';
import { useOpenDraft } from './useOpenDraft.ts';
import { useSaveSuccess } from './useSaveSuccess.ts';

interface RecordEditProps<Fields extends ContentRecord> {
  type: RecordType<Fields>;
}

function EditPage<Fields extends ContentRecord>({
  type,
  hasConflict,
}: RecordEditProps<Fields> & { hasConflict: boolean }) {
  const catalog = useCatalog();
  const openDraft = useOpenDraft();
  const { record, error, refetch } = useEditContext<Fields>();
  if (!record) {
    return <QueryState error={error} onRetry={refetch} />;
  }

  const duplicate = {
    ...record,
    ...type.duplicateOverrides,
    isPublished: false,
    updatedAt: undefined,
  };
  const actions = (
    <>
      <Button startIcon={<Copy />} onClick={() => openDraft(duplicate)}>
        Duplicate
      </Button>
      <DeleteWithConfirmButton
        size="medium"
        icon={<Trash2 />}
        confirmTitle={`Delete this ${type.noun}?`}
        confirmContent="Players stop seeing it. You can restore it from History."
        confirmColor="warning"
        successMessage={`The ${type.noun} is deleted.`}
      />
    </>
  );
  return (
    <Page
      title={type.getTitle(record, catalog)}
      subtitle={<StatusBadges record={record} />}
      actions={actions}
    >
      <Form warnWhenUnsavedChanges noValidate>
        <Stack spacing={1.25}>
          <type.Inputs />
          <RecordHistory recordId={record.id} />
          <FormToolbar hasConflict={hasConflict} />
        </Stack>
      </Form>
    </Page>
  );
}

export function RecordEdit<Fields extends ContentRecord>({ type }: RecordEditProps<Fields>) {
  const [hasConflict, setHasConflict] = useState(false);
  const onSuccess = useSaveSuccess(type.noun);

  function onSettled(_record: unknown, error: unknown) {
    setHasConflict(error instanceof RequestError && error.status === 409);
  }

  return (
    <EditBase mutationMode="pessimistic" mutationOptions={{ onSuccess, onSettled }}>
      <EditPage type={type} hasConflict={hasConflict} />
    </EditBase>
  );
}
