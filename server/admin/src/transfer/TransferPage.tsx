import { Alert, Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { api, getData } from '../api/client.ts';
import { Page, Row } from '../components/Page.tsx';
import { Section } from '../components/Section.tsx';
import { ImportSection } from './ImportSection.tsx';

async function downloadExport(): Promise<void> {
  const json = JSON.stringify(await getData(api.GET('/admin/export')), null, 2);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = `dexday-content-${new Date().toISOString().slice(0, 10)}.json`;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function TransferPage() {
  const { mutate, isPending, error } = useMutation({ mutationFn: downloadExport });
  return (
    <Page title="Import and export" subtitle="Move many records at once, as one JSON file.">
      <Section
        title="Export"
        hint="All events, bosses, guides and release changes, drafts included."
      >
        <Row>
          <Button
            variant="outlined"
            startIcon={<Download />}
            loading={isPending}
            onClick={() => mutate()}
          >
            Download
          </Button>
        </Row>
        {error && <Alert severity="error">{error.message}</Alert>}
      </Section>
      <ImportSection />
    </Page>
  );
}
