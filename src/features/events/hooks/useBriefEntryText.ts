import { useTranslation } from 'react-i18next';
import { type BriefEntry, isShortEvent } from '../../../../domain/src';
import { useFormat } from '../../../i18n';
import { useEventTexts } from './useEventTexts';

/** `previousText` is the time before a change. */
export interface BriefEntryText {
  previousText?: string;
  text: string;
}

export function useBriefEntryText(nowMs: number): (entry: BriefEntry) => BriefEntryText {
  const { t } = useTranslation('events');
  const format = useFormat();
  const { markLocal, formatDateTime, describeFullSchedule } = useEventTexts();

  function describeChange({ event, startMs, endMs, previous, timeMs }: BriefEntry): BriefEntryText {
    const isStartChanged = previous!.startMs !== startMs;
    const [oldMs, newMs] = isStartChanged ? [previous!.startMs, startMs] : [previous!.endMs, endMs];
    const isSameDay = [oldMs, newMs].every(
      instantMs =>
        instantMs === null || format.getLocalDay(instantMs) === format.getLocalDay(timeMs),
    );
    const formatInstant = isSameDay ? format.formatTime : formatDateTime;
    const newText =
      newMs === null ? t('status.unannounced') : markLocal(formatInstant(newMs), event.localTime);
    return {
      previousText: oldMs === null ? t('status.unannounced') : formatInstant(oldMs),
      text: isStartChanged ? newText : t('brief.newEnd', { time: newText }),
    };
  }

  return entry => {
    const { event, startMs, endMs } = entry;
    const formatTime = (instantMs: number) =>
      markLocal(format.formatTime(instantMs), event.localTime);
    switch (entry.kind) {
      case 'changed':
        return describeChange(entry);
      case 'updated':
        return {
          text: event.changeNote ? format.localize(event.changeNote) : describeFullSchedule(entry),
        };
      case 'ended':
        return {
          text: t(endMs! <= nowMs ? 'brief.endedAt' : 'brief.endsAt', { time: formatTime(endMs!) }),
        };
      case 'new':
        return {
          text: isShortEvent(entry)
            ? markLocal(format.formatTimeRange(startMs!, endMs!), event.localTime)
            : t(startMs! <= nowMs ? 'brief.startedAt' : 'brief.startsAt', {
                time: formatTime(startMs!),
              }),
        };
    }
  };
}
