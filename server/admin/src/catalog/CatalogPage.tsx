import { Box, Card, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  getSpeciesName,
  getSpeciesReference,
  searchSpecies,
  type Species,
} from '../../../../domain/src/index.ts';
import { listRecords } from '../api/dataProvider.ts';
import type { AdminRelease } from '../api/types.ts';
import { EmptyState } from '../components/EmptyState.tsx';
import { ItemLabel } from '../components/ItemLabel.tsx';
import { Page } from '../components/Page.tsx';
import { QueryState } from '../components/QueryState.tsx';
import { SearchField } from '../components/SearchField.tsx';
import { useCatalog } from './CatalogProvider.tsx';
import { RELEASES_QUERY_KEY, ReleaseSwitch } from './ReleaseSwitch.tsx';

const MAX_MATCH_COUNT = 50;

function getReleaseId({ id, form }: Species): string {
  return `${id}-${form}`;
}

function FormRow({ species, storedRelease }: { species: Species; storedRelease?: AdminRelease }) {
  const { typeNames } = useCatalog();
  const name = getSpeciesName(species, 'en');
  const release = storedRelease ?? {
    id: getReleaseId(species),
    ...getSpeciesReference(species),
    isReleased: species.isReleased,
    isShadowReleased: species.shadow?.isReleased ?? false,
  };
  return (
    <TableRow>
      <TableCell>
        <ItemLabel species={release} title={name} caption={`#${species.dex}`} />
      </TableCell>
      <TableCell>{species.types.map(type => typeNames[type].en).join(', ')}</TableCell>
      <TableCell>{[species.baseAtk, species.baseDef, species.baseSta].join(' / ')}</TableCell>
      <TableCell>
        <ReleaseSwitch release={release} field="isReleased" label={`${name} released`} />
      </TableCell>
      <TableCell>
        {species.shadow && (
          <ReleaseSwitch
            release={release}
            field="isShadowReleased"
            label={`Shadow ${name} released`}
          />
        )}
      </TableCell>
    </TableRow>
  );
}

function FormTable({ query }: { query: string }) {
  const catalog = useCatalog();
  const { data, error, refetch } = useQuery({
    queryKey: RELEASES_QUERY_KEY,
    queryFn: () => listRecords('releases') as Promise<AdminRelease[]>,
  });
  if (!data) {
    return <QueryState error={error} onRetry={refetch} />;
  }

  const releasesById = new Map(data.map(release => [release.id, release]));
  const forms = query.trim()
    ? searchSpecies(catalog, query).slice(0, MAX_MATCH_COUNT)
    : catalog.species.filter(form => !form.isReleased || releasesById.has(getReleaseId(form)));
  if (forms.length === 0) {
    return <EmptyState title="No creature matches" message="Search by name or number." />;
  }
  return (
    <Table size="small">
      <TableHead>
        <TableRow>
          {['Form', 'Types', 'Attack / defense / stamina', 'Released', 'Shadow released'].map(
            title => (
              <TableCell key={title}>{title}</TableCell>
            ),
          )}
        </TableRow>
      </TableHead>
      <TableBody>
        {forms.map(species => {
          const id = getReleaseId(species);
          return <FormRow key={id} species={species} storedRelease={releasesById.get(id)} />;
        })}
      </TableBody>
    </Table>
  );
}

export function CatalogPage() {
  const { species, version } = useCatalog();
  const [query, setQuery] = useState('');
  const subtitle = `${species.length.toLocaleString('en')} forms as of ${version.slice(0, 10)}. Only released forms are suggested as counters. Unreleased and edited forms are listed; search for any other.`;
  return (
    <Page title="Catalog" subtitle={subtitle}>
      <Card sx={{ overflowX: 'auto' }}>
        <Box sx={{ p: 2 }}>
          <SearchField onChange={setQuery} />
        </Box>
        <FormTable query={query} />
      </Card>
    </Page>
  );
}
