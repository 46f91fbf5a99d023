import { createStore } from 'zustand';
import type { ApiErrorCode } from '../../../api';
import type { AssistantReply, paths } from '../../../api/schema.generated';
import { memoizeByServices, type Services } from '../../../services';
import { createPersistedStore } from '../../../storage/createPersistedStore';

/** Keeps the stored value well below the 2 MB that Android allows. */
export const MAX_EXCHANGE_COUNT = 40;

export type QuestionRequest =
  paths['/assistant']['post']['requestBody']['content']['application/json'];

/** A question that has no reply and is not pending has failed. */
export interface Exchange {
  /** A retry sends the same request, so the server counts it once. */
  request: QuestionRequest & { requestId: string };
  reply?: AssistantReply;
  errorCode?: ApiErrorCode;
}

interface ChatState {
  draft: string;
  pendingId: string | null;
}

function createConversation(services: Services, accountId: string) {
  const history = createPersistedStore<{ exchanges: Exchange[] }>(
    services,
    `assistantHistory/${accountId}`,
    { exchanges: [] },
  );
  // The draft and the pending request outlive the screen, but not the process.
  const chat = createStore<ChatState>(() => ({ draft: '', pendingId: null }));
  return { history, chat };
}

type Conversation = ReturnType<typeof createConversation>;

const getConversations = memoizeByServices(() => new Map<string, Conversation>());

export function getConversation(services: Services, accountId: string): Conversation {
  const conversations = getConversations(services);
  if (!conversations.has(accountId)) {
    conversations.set(accountId, createConversation(services, accountId));
  }
  return conversations.get(accountId)!;
}

export async function clearAssistantHistory(services: Services, accountId: string): Promise<void> {
  const { history } = getConversation(services, accountId);
  await history.loaded;
  history.setState({ exchanges: [] });
}
