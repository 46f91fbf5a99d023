import { useQuery } from '@tanstack/react-query';
import { HOUR_MS } from '../../domain/src';
import { useServices } from '../services';
import { updateCatalog } from './catalogStore';

export function useCatalogUpdates(): void {
  const services = useServices();
  useQuery({
    queryKey: ['catalogVersion'],
    queryFn: () => updateCatalog(services),
    staleTime: HOUR_MS,
  });
}
