import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n';
import { useServices } from '../../../services';
import { useAccount } from '../../../store/session';
import { useEvents } from '../../events';
import { buildWidgetTimeline } from '../utils/buildWidgetTimeline';

/** Hands the widgets a new timeline when the events, zone, language or subscription change. */
export function useWidgetUpdates(): void {
  const { widgets, clock, crashReporter } = useServices();
  const { i18n: translator } = useTranslation();
  const format = useFormat();
  const events = useEvents().value;
  const plusExpiresAt = useAccount()?.plusExpiresAt;
  // A timeline holds a limited number of events, so it is extended daily.
  const localDay = format.getLocalDay(useNow());

  useEffect(() => {
    const plusExpiresAtMs = plusExpiresAt ? Date.parse(plusExpiresAt) : null;
    // While a subscriber's events load, the previous timeline is better than an empty one.
    if (events || plusExpiresAtMs === null) {
      const nowMs = clock.getNowMs();
      const entries = buildWidgetTimeline({
        events: events ?? [],
        nowMs,
        plusExpiresAtMs,
        translator,
        format,
      });
      widgets.setTimeline(entries).catch(crashReporter.reportError);
    }
  }, [widgets, clock, crashReporter, events, plusExpiresAt, translator, format, localDay]);
}
