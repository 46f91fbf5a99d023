import { useTranslation } from 'react-i18next';
import type { ResolvedEvent } from '../../../../domain/src';
import { showToast } from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useFormat } from '../../../i18n';
import { useServices } from '../../../services';
import { getEventLink } from '../utils/eventLink';

export function canAddToCalendar({ startMs, endMs }: ResolvedEvent): boolean {
  return startMs !== null && endMs !== null;
}

/** Adds events to the device calendar. An event that was added before updates its entry. */
export function useAddToCalendar() {
  const { t } = useTranslation(['events', 'common']);
  const { localize } = useFormat();
  const { calendar, permissions, storage, network, crashReporter } = useServices();

  async function saveEvent({ event, startMs, endMs }: ResolvedEvent): Promise<boolean> {
    const storageKey = `calendarEntry:v1:${event.id}`;
    const existingId = (await storage.getItem(storageKey)) ?? undefined;
    const url = getEventLink(network.apiUrl, event.id);
    const notes = [...event.bonuses.map(localize), url].join('\n');
    const entryId = await calendar.saveEntry(
      { title: localize(event.name), notes, url, startMs: startMs!, endMs: endMs! },
      existingId,
    );
    await storage.setItem(storageKey, entryId).catch(crashReporter.reportError);
    return entryId === existingId;
  }

  return useExclusiveAction(async (events: ResolvedEvent[]) => {
    try {
      if (!(await permissions.request('calendar'))) {
        const action = { label: t('common:openSettings'), onPress: permissions.openSettings };
        showToast({ message: t('calendar.denied'), tone: 'danger', action });
        return;
      }
      let isUpdateOnly = true;
      for (const resolved of events) {
        isUpdateOnly = (await saveEvent(resolved)) && isUpdateOnly;
      }
      showToast({
        message: t(isUpdateOnly ? 'calendar.updated' : 'calendar.added'),
        tone: 'success',
      });
    } catch {
      showToast({ message: t('calendar.failed'), tone: 'danger' });
    }
  });
}
