import { useQuery } from '@tanstack/react-query';
import { getQueryClient } from '../../../api/queryClient';
import { type Services, useServices } from '../../../services';

const QUERY_KEY = ['raidNotificationPermission'];

export async function requestNotificationPermission(services: Services): Promise<boolean> {
  const isGranted = await services.push.register();
  getQueryClient(services).setQueryData(QUERY_KEY, isGranted);
  return isGranted;
}

/** Checks again whenever the app returns to the foreground. */
export function useNotificationPermission(): boolean {
  const { permissions } = useServices();
  const { data: isGranted = false } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => permissions.isGranted('notifications'),
    networkMode: 'always',
    staleTime: 0,
  });
  return isGranted;
}
