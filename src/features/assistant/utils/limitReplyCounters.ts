import { FREE_COUNTER_COUNT } from '../../../../domain/src';
import type { AssistantReply } from '../../../api/schema.generated';

type ReplyCounters = Pick<AssistantReply, 'counters' | 'lockedCounterCount'>;

export function isVillainReply({ sources }: Pick<AssistantReply, 'sources'>): boolean {
  return sources[0]?.kind === 'rocket';
}

/** The history can outlive an entitlement, so its counters are limited as on the server. */
export function limitReplyCounters(reply: AssistantReply, isSubscriber: boolean): ReplyCounters {
  if (isSubscriber) {
    return reply;
  }
  const counters = reply.counters.slice(0, isVillainReply(reply) ? 0 : FREE_COUNTER_COUNT);
  return {
    counters,
    lockedCounterCount: reply.lockedCounterCount + reply.counters.length - counters.length,
  };
}
