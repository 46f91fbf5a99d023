import { Stack } from '@mui/material';
import { CreateBase, Form } from 'react-admin';
import { useLocation } from 'react-router-dom';
import { useCatalog } from '../catalog/CatalogProvider.tsx';
import { Page } from '../components/Page.tsx';
import { FormToolbar } from './FormToolbar.tsx';
import { type ContentRecord, createRecordId, type RecordType } from './recordType.ts';
import { useSaveSuccess } from './useSaveSuccess.ts';

export function RecordCreate<Fields extends ContentRecord>({ type }: { type: RecordType<Fields> }) {
  const catalog = useCatalog();
  const draft: Fields = useLocation().state?.draft ?? type.blankRecord;
  const onSuccess = useSaveSuccess(type.noun);

  function addId(values: Fields): Fields {
    return { ...values, id: createRecordId(type.getTitle(values, catalog)) };
  }

  return (
    <CreateBase<ContentRecord> record={draft} mutationOptions={{ onSuccess }}>
      <Page title={`New ${type.noun}`}>
        <Form warnWhenUnsavedChanges noValidate>
          <Stack spacing={1.25}>
            <type.Inputs />
            <FormToolbar prepareRecord={addId} />
          </Stack>
        </Form>
      </Page>
    </CreateBase>
  );
}
