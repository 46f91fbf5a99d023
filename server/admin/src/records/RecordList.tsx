import { Card, createTheme, type Theme, ThemeProvider } from '@mui/material';
import type { ReactNode } from 'react';
import { DataTable, ListBase } from 'react-admin';
import { Page } from '../components/Page.tsx';
import { ListContent, SILENT_QUERY_OPTIONS } from './ListContent.tsx';
import { FilterToggle, ListFilters } from './ListFilters.tsx';
import { PublishButton } from './PublishButton.tsx';
import type { ContentRecord } from './recordType.ts';
import { StatusBadges } from './StatusBadges.tsx';

const PERIOD_OPTIONS = [
  ['current', 'Current'],
  ['past', 'Past'],
] as const;
const STATUS_OPTIONS = [
  [undefined, 'All'],
  [false, 'Drafts'],
] as const;

/** react-admin labels the element around a row's checkbox, which leaves the input without a name. */
function labelCheckboxes(theme: Theme): Theme {
  const defaultProps = { role: 'group', slotProps: { input: { 'aria-label': 'Select' } } };
  return createTheme(theme, { components: { MuiCheckbox: { defaultProps } } });
}

interface RecordListProps {
  title: string;
  subtitle: string;
  sortField: string;
  actions: ReactNode;
  filters?: ReactNode;
  /** The columns before the status. */
  children: ReactNode;
}

export function RecordList({ sortField, filters, children, ...pageProps }: RecordListProps) {
  return (
    <ListBase
      queryOptions={SILENT_QUERY_OPTIONS}
      sort={{ field: sortField, order: 'ASC' }}
      filterDefaultValues={{ period: 'current' }}
      perPage={50}
      debounce={200}
    >
      <Page {...pageProps}>
        <Card sx={{ overflowX: 'auto' }}>
          <ListFilters>
            {filters}
            <FilterToggle name="isPublished" options={STATUS_OPTIONS} />
            <FilterToggle name="period" options={PERIOD_OPTIONS} />
          </ListFilters>
          <ListContent
            emptyTitle="Nothing here"
            emptyMessage="Add a record, or change the filters."
          >
            <ThemeProvider theme={labelCheckboxes}>
              <DataTable<ContentRecord>
                rowClick="edit"
                isRowSelectable={record => !record.isPublished}
                bulkActionButtons={<PublishButton />}
              >
                {children}
                <DataTable.Col<ContentRecord>
                  source="isPublished"
                  label="Status"
                  render={record => <StatusBadges record={record} />}
                />
              </DataTable>
            </ThemeProvider>
          </ListContent>
        </Card>
      </Page>
    </ListBase>
  );
}
