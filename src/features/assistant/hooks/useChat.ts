import { useStore } from 'zustand';
import { useDeviceLocale } from '../../../hooks/useDeviceLocale';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsStoreLoaded } from '../../../hooks/useIsStoreLoaded';
import { useLanguage } from '../../../i18n';
import { useServices } from '../../../services';
import { clearAssistantHistory, type Exchange, getConversation } from '../utils/conversation';
import { sendQuestion } from '../utils/sendQuestion';
import { useQuota } from './useQuota';

export type Chat = ReturnType<typeof useChat>;

export function useChat(accountId: string) {
  const services = useServices();
  const language = useLanguage();
  const { timeZone, uses24HourClock } = useDeviceLocale();
  const isOnline = useIsOnline();
  const quota = useQuota(accountId);
  const { history, chat } = getConversation(services, accountId);
  const exchanges = useStore(history, state => state.exchanges);
  const isLoaded = useIsStoreLoaded(history);
  const pendingId = useStore(chat, state => state.pendingId);
  const isReady = isLoaded && isOnline && pendingId === null;

  function askQuestion(question: string): void {
    const context = exchanges.filter(exchange => exchange.reply).pop()?.reply?.context;
    const requestId = services.randomIds.generateUuid();
    void sendQuestion(services, accountId, {
      question,
      language,
      timeZone,
      uses24HourClock,
      context,
      requestId,
    });
  }

  return {
    exchanges,
    isLoaded,
    isOnline,
    pendingId,
    quota,
    chatStore: chat,
    canAsk: isReady && quota?.remaining !== 0,
    /** The last question of the day can be retried after the server has counted it. */
    canRetry: ({ errorCode }: Exchange) =>
      isReady && (errorCode !== 'rate_limited' || quota?.remaining !== 0),
    askQuestion,
    retryQuestion: ({ request }: Exchange) => sendQuestion(services, accountId, request),
    clearHistory: () => clearAssistantHistory(services, accountId),
  };
}
