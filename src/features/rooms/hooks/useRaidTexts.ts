import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../../domain/src';
import type { QueueTicket } from '../../../api/schema.generated';
import { formatDuration, useFormat } from '../../../i18n';
import { getRaidPhase } from '../utils/raidPhase';
import type { RaidState } from '../utils/raidState';

interface StatusText {
  title: string;
  body: string;
}

export function useRaidTexts() {
  const { t } = useTranslation('rooms');
  const { t: commonT } = useTranslation();
  const { formatNumber } = useFormat();

  function describeWait({ estimatedWaitSeconds }: QueueTicket): string {
    return estimatedWaitSeconds === null
      ? t('queue.noEstimate')
      : t('queue.about', { duration: formatDuration(estimatedWaitSeconds * SECOND_MS, commonT) });
  }

  /** Explains why an active ticket went back to the queue, if it did. */
  function describeRequeue({ reason }: QueueTicket): string | undefined {
    switch (reason) {
      case 'match_missed':
      case 'host_left':
      case 'host_timeout':
      case 'already_started':
      case 'removed':
        return t(`requeued.${reason}`);
      default:
        return undefined;
    }
  }

  function describeEnd({ reason }: QueueTicket): StatusText {
    const key =
      reason === null || reason === 'match_missed' || reason === 'already_started'
        ? 'left'
        : reason;
    return { title: t(`ended.${key}.title`), body: t(`ended.${key}.message`) };
  }

  /** The text of the banner and of notifications. It never contains a trainer code. */
  function describeStatus(state: RaidState, boss: string): StatusText {
    const { ticket } = state;
    const phase = getRaidPhase(state);
    switch (phase) {
      case 'ended':
        return describeEnd(ticket);
      case 'waiting':
        return {
          title: t('queue.status', { boss, position: formatNumber(ticket.position) }),
          body: describeWait(ticket),
        };
      default:
        return { title: t(`phases.${phase}.title`, { boss }), body: t(`phases.${phase}.hint`) };
    }
  }

  return { describeWait, describeRequeue, describeEnd, describeStatus };
}
