import { createStore, useStore } from 'zustand';
import { memoizeByServices, useServices } from '../../../services';
import { useAccount } from '../../../store/session';
import { useSyncStatus } from './useSyncStatus';

const getQuestionStore = memoizeByServices(() =>
  createStore<{ postponedAccountId: string | undefined }>(() => ({
    postponedAccountId: undefined,
  })),
);

/** The question what to do with another account's creatures. It opens by itself after sign-in. */
export function useOwnerQuestion() {
  const store = getQuestionStore(useServices());
  const { postponedAccountId } = useStore(store);
  const account = useAccount();
  const { status } = useSyncStatus();
  return {
    account,
    isOpen: status === 'otherOwner' && account !== null && account.id !== postponedAccountId,
    open: () => store.setState({ postponedAccountId: undefined }),
    postpone: () => store.setState({ postponedAccountId: account?.id }),
  };
}
