import { focusManager, type QueryState } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../../domain/src';
import { useServices } from '../../../services';
import type { PushMessage } from '../../../services/push';
import { useNotificationAccess } from '../../reminders';
import { getRaidPhase, isBeforeStart } from '../utils/raidPhase';
import { isTicketActive, type RaidState, toDeviceTimeMs } from '../utils/raidState';
import { useRaidBoss } from './useRaidBoss';
import { POLL_INTERVAL_MS, useRaidState } from './useRaidState';
import { useRaidTexts } from './useRaidTexts';

const ROOM_PATH = '/room';
const ALERT_ID = 'raid-status';
const READY_REMINDER_ID = 'raid-ready';
const READY_REMINDER_LEAD_MS = 30 * SECOND_MS;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** After a failed request, the player may have a ticket that the app does not know of. */
function getPollInterval({ data, status }: QueryState<RaidState | null>): number | false {
  if (data && isTicketActive(data.ticket)) {
    return POLL_INTERVAL_MS;
  }
  return status === 'error' ? RETRY_INTERVAL_MS : false;
}

/** Android: keeps the app running behind the game while there is a `status`. */
function useBackgroundRun(status: Omit<PushMessage, 'path'> | undefined): void {
  const { push, crashReporter } = useServices();
  const { title, body = '' } = status ?? {};
  const isRunning = title !== undefined;

  useEffect(() => {
    if (title !== undefined) {
      push.startBackgroundRun({ title, body, path: ROOM_PATH }).catch(crashReporter.reportError);
    }
  }, [push, crashReporter, title, body]);

  useEffect(() => {
    return isRunning
      ? () => void push.stopBackgroundRun().catch(crashReporter.reportError)
      : undefined;
  }, [push, crashReporter, isRunning]);
}

/** Announces a match always, and any other change of phase only while the app is out of view. */
function usePhaseAlerts(state: RaidState | undefined, bossName: string): void {
  const { push, crashReporter } = useServices();
  const { describeStatus, describeRequeue } = useRaidTexts();
  const phase = state && getRaidPhase(state);

  const announcePhase = useEffectEvent(() => {
    const isMatch = phase === 'pending' || phase === 'preparing';
    if (!state || phase === 'gathering' || (!isMatch && focusManager.isFocused())) {
      return push.cancel(ALERT_ID);
    }
    const status = describeStatus(state, bossName);
    const body = (phase === 'waiting' && describeRequeue(state.ticket)) || status.body;
    return push.show(ALERT_ID, { title: status.title, body, path: ROOM_PATH, channel: 'raids' });
  });

  const roomId = state?.ticket.roomId;
  useEffect(() => {
    if (phase) {
      announcePhase().catch(crashReporter.reportError);
    }
  }, [crashReporter, phase, roomId]);
}

/** A scheduled notification appears even on iOS while the guest is adding the host in the game. */
function useReadyReminder(state: RaidState | undefined): void {
  const { t } = useTranslation('rooms');
  const { push, clock, crashReporter } = useServices();
  const dueAt = state?.membership?.viewer.dueAt;

  const scheduleReminder = useEffectEvent(async (deadline: string) => {
    const timeMs = state && toDeviceTimeMs(state, deadline) - READY_REMINDER_LEAD_MS;
    if (timeMs && timeMs > clock.getNowMs() + SECOND_MS) {
      const text = { title: t('reminder.title'), body: t('reminder.body') };
      await push.schedule(READY_REMINDER_ID, timeMs, {
        ...text,
        path: ROOM_PATH,
        channel: 'raids',
      });
    }
  });

  useEffect(() => {
    if (!dueAt) {
      return undefined;
    }
    scheduleReminder(dueAt).catch(crashReporter.reportError);
    return () => void push.cancel(READY_REMINDER_ID).catch(crashReporter.reportError);
  }, [push, crashReporter, dueAt]);
}

/** Polls the player's ticket and room on every screen, and notifies them of changes. */
export function useRaidTracking(): void {
  const { push } = useServices();
  const { describeStatus } = useRaidTexts();
  // A poll receives a match and starts the ready timeout, which is unfair without a notification.
  const canPollInBackground = useNotificationAccess().isGranted && push.canRunInBackground;
  const { data } = useRaidState({
    refetchInterval: ({ state }) => getPollInterval(state),
    refetchIntervalInBackground: canPollInBackground,
  });
  const raid = data ?? undefined;
  const { bossName } = useRaidBoss(raid?.ticket.bossId);

  const needsBackgroundRun = raid && canPollInBackground && isBeforeStart(raid);
  useBackgroundRun(needsBackgroundRun ? describeStatus(raid, bossName) : undefined);
  usePhaseAlerts(raid, bossName);
  useReadyReminder(raid);
}
