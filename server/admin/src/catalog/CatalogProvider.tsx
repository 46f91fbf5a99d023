import { useQuery } from '@tanstack/react-query';
import { createContext, type ReactNode, useContext } from 'react';
import {
  type Catalog,
  createCatalog,
  getSpeciesName,
  type SpeciesReference,
} from '../../../../domain/src/index.ts';
import { api, getData } from '../api/client.ts';
import { QueryState } from '../components/QueryState.tsx';

const CatalogContext = createContext<Catalog | null>(null);

export function CatalogProvider({ children }: { children: ReactNode }) {
  const { data, error, refetch } = useQuery({
    queryKey: ['catalog'],
    queryFn: () => getData(api.GET('/species')),
    select: createCatalog,
  });
  if (!data) {
    return <QueryState error={error} onRetry={refetch} />;
  }
  return <CatalogContext value={data}>{children}</CatalogContext>;
}

export function useCatalog(): Catalog {
  return useContext(CatalogContext)!;
}

export function formatSpecies(catalog: Catalog, reference: SpeciesReference): string {
  const species = catalog.findSpecies(reference);
  return species ? getSpeciesName(species, 'en') : (reference.speciesId ?? '');
}

export function formatMove(catalog: Catalog, moveId: string): string {
  return catalog.findMove(moveId)?.name.en ?? moveId;
}
