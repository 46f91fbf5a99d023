import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { TrainerProfile } from '../../../../domain/src';
import { useServices } from '../../../services';
import { useAccount } from '../../../store/session';
import { getProfileStore } from '../utils/stores';

/** Returns null for another account's profile, so that nobody joins with someone else's code. */
export function useTrainerProfile(): TrainerProfile | null {
  const { profile, ownerId } = useStore(getProfileStore(useServices()));
  const accountId = useAccount()?.id;
  return ownerId === null || ownerId === accountId ? profile : null;
}

/** Loads the profile, and assigns one that has no owner to the account that is signed in. */
export function useTrainerProfileOwnership(): void {
  const store = getProfileStore(useServices());
  const isUnowned = useStore(store, ({ profile, ownerId }) => profile !== null && ownerId === null);
  const accountId = useAccount()?.id;

  useEffect(() => {
    if (isUnowned && accountId !== undefined) {
      store.setState({ ownerId: accountId });
    }
  }, [store, isUnowned, accountId]);
}
