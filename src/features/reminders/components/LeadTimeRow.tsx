import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS, MINUTE_MS } from '../../../../domain/src';
import { IconTile, ListRow, OptionSheet } from '../../../components/ui';
import { formatDuration } from '../../../i18n';
import { useReminderActions, useReminderSettings } from '../hooks/useReminderSettings';
import { LEAD_MINUTES_OPTIONS } from '../utils/reminderSettings';

export function LeadTimeRow() {
  const { t, i18n } = useTranslation('reminders');
  const { leadMinutes } = useReminderSettings();
  const { setLeadMinutes } = useReminderActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getLabel(minutes: number): string {
    const leadMs = minutes * MINUTE_MS;
    if (leadMs === 0) {
      return t('lead.atStart');
    }
    return leadMs === DAY_MS
      ? t('lead.dayBefore')
      : t('lead.before', { duration: formatDuration(leadMs, i18n.t) });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={AlarmClock} />}
        title={t('lead.title')}
        subtitle={getLabel(leadMinutes)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('lead.title')}
        options={LEAD_MINUTES_OPTIONS.map(value => ({ value, label: getLabel(value) }))}
        value={leadMinutes}
        onChange={setLeadMinutes}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
