import { Alert, AlertTitle, Box, Button, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Upload } from 'lucide-react';
import { type ChangeEvent, useRef } from 'react';
import { api, getData } from '../api/client.ts';
import { Row } from '../components/Page.tsx';
import { Section } from '../components/Section.tsx';
import { ImportFailure } from './ImportFailure.tsx';

interface ImportRequest {
  fileName: string;
  text: string;
  mode: 'dry_run' | 'apply';
}

async function sendImport({ text, mode }: ImportRequest) {
  const body = JSON.parse(text);
  return getData(api.POST('/admin/import', { params: { query: { mode } }, body }));
}

export function ImportSection() {
  const fileInput = useRef<HTMLInputElement>(null);
  const {
    mutate,
    data: report,
    error,
    isPending,
    variables,
  } = useMutation({ mutationFn: sendImport });

  async function handleFile({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) {
      mutate({ fileName: file.name, text: await file.text(), mode: 'dry_run' });
      // The same file can then be chosen again after it has been corrected.
      target.value = '';
    }
  }

  const isApplied = variables?.mode === 'apply';
  const lines = [
    ...(report?.created ?? []).map(key => `New: ${key}`),
    ...(report?.updated ?? []).map(key => `Changed: ${key}`),
  ];
  return (
    <Section
      title="Import"
      hint="The file is checked first. Either every record is saved or none is, and nothing is deleted."
    >
      <Row>
        <Button
          onClick={() => fileInput.current?.click()}
          variant="outlined"
          startIcon={<Upload />}
          loading={isPending}
        >
          Choose a JSON file
        </Button>
        <input
          ref={fileInput}
          type="file"
          accept=".json,application/json"
          onChange={handleFile}
          hidden
        />
        <Typography color="textSecondary">{variables?.fileName}</Typography>
      </Row>
      {error && <ImportFailure error={error} text={variables.text} />}
      {report && (
        <Alert severity={isApplied ? 'success' : 'info'}>
          <AlertTitle>
            {isApplied ? 'Imported' : 'Dry run'}: {report.created.length} new,{' '}
            {report.updated.length} changed, {report.unchangedCount} unchanged
          </AlertTitle>
          <Box sx={{ maxHeight: 320, whiteSpace: 'pre-line' }}>{lines.join('\n')}</Box>
        </Alert>
      )}
      {report && !isApplied && lines.length > 0 && (
        <Row>
          <Button variant="contained" onClick={() => mutate({ ...variables, mode: 'apply' })}>
            Apply import
          </Button>
        </Row>
      )}
    </Section>
  );
}
