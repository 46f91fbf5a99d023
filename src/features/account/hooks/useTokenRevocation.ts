import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../../domain/src';
import { useServices } from '../../../services';
import { REVOCATION_QUERY_KEY, revokeTokens } from '../utils/signOut';

/** Revokes the tokens of ended sessions at start and after a sign-out, once the server replies. */
export function useTokenRevocation(): void {
  const services = useServices();
  useQuery({
    queryKey: REVOCATION_QUERY_KEY,
    // A query must resolve to a value other than undefined.
    queryFn: () => revokeTokens(services).then(() => null),
    staleTime: Infinity,
    refetchInterval: ({ state }) => (state.status === 'error' ? MINUTE_MS : false),
  });
}
