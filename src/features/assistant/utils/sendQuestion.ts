import { getApi, getErrorCode, readData } from '../../../api';
import { getQueryClient } from '../../../api/queryClient';
import type { Services } from '../../../services';
import { type Exchange, getConversation, MAX_EXCHANGE_COUNT } from './conversation';

export function getQuotaQueryKey(accountId: string) {
  return ['assistantQuota', accountId];
}

/** Sends `request` as the latest exchange, unless another one is pending. It never rejects. */
export async function sendQuestion(
  services: Services,
  accountId: string,
  request: Exchange['request'],
): Promise<void> {
  const { history, chat } = getConversation(services, accountId);
  const queryClient = getQueryClient(services);
  const queryKey = getQuotaQueryKey(accountId);
  const isSameRequest = (exchange: Exchange) => exchange.request.requestId === request.requestId;
  const saveResult = (result: Omit<Exchange, 'request'>) =>
    history.setState(({ exchanges }) => ({
      exchanges: exchanges.map(exchange =>
        isSameRequest(exchange) ? { request, ...result } : exchange,
      ),
    }));
  if (chat.getState().pendingId !== null) {
    return;
  }

  chat.setState({ pendingId: request.requestId });
  history.setState(({ exchanges }) => ({
    exchanges: [...exchanges.filter(exchange => !isSameRequest(exchange)), { request }].slice(
      -MAX_EXCHANGE_COUNT,
    ),
  }));
  try {
    const reply = await readData(getApi(services).POST('/assistant', { body: request }));
    saveResult({ reply });
    // A quota request that started earlier would overwrite the newer count.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, reply.quota);
  } catch (error) {
    saveResult({ errorCode: getErrorCode(error) });
    void queryClient.invalidateQueries({ queryKey });
  } finally {
    chat.setState({ pendingId: null });
  }
}
