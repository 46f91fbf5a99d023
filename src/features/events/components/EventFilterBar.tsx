import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EVENT_TYPES } from '../../../../domain/src';
import {
  Button,
  Chip,
  ChipRow,
  IconTile,
  OptionList,
  OptionSheet,
  Row,
  Sheet,
  toggleValue,
} from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { useTheme } from '../../../theme';
import { useEventFiltersStore } from '../hooks/useEventFiltersStore';
import {
  DATE_PRESETS,
  DEFAULT_FILTERS,
  hasActiveFilter,
  TICKET_OPTIONS,
} from '../utils/eventFilters';
import { EVENT_TYPE_STYLES } from '../utils/eventTypeStyles';
import { DayRangePicker } from './DayRangePicker';

export function EventFilterBar() {
  const { t } = useTranslation(['events', 'common']);
  const theme = useTheme();
  const { formatDayRange } = useFormat();
  const [openSheet, setOpenSheet] = useState<'type' | 'ticket' | 'dates' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const store = useEventFiltersStore();
  const types = useStore(store, filters => filters.types);
  const ticket = useStore(store, filters => filters.ticket);
  const dates = useStore(store, filters => filters.dates);
  const isFiltered = useStore(store, hasActiveFilter);

  function getTypeLabel(): string {
    if (types.length === 0) {
      return t('filters.type');
    }
    return types.length === 1
      ? t(`types.${types[0]!}`)
      : t('filters.typeCount', { count: types.length });
  }

  function getDatesLabel(): string {
    if (typeof dates === 'string') {
      return dates === 'any' ? t('filters.dates') : t(`filters.dateOptions.${dates}`);
    }
    return formatDayRange(dates.firstDayMs, dates.dayCount);
  }

  const typeOptions = EVENT_TYPES.map(type => {
    const { icon, colorType } = EVENT_TYPE_STYLES[type];
    return {
      value: type,
      label: t(`types.${type}`),
      leading: <IconTile icon={icon} tone={theme.types[colorType]} size={32} />,
    };
  });
  const ticketOptions = TICKET_OPTIONS.map(value => ({
    value,
    label: t(`filters.ticketOptions.${value}`),
  }));

  return (
    <>
      <ChipRow>
        <Chip
          label={t('filters.all')}
          isSelected={!isFiltered}
          onPress={() => store.setState(DEFAULT_FILTERS)}
        />
        <Chip
          isMenu
          label={getTypeLabel()}
          isSelected={types.length > 0}
          onPress={() => setOpenSheet('type')}
        />
        <Chip
          isMenu
          label={ticket === 'any' ? t('filters.ticket') : t(`filters.ticketOptions.${ticket}`)}
          isSelected={ticket !== 'any'}
          onPress={() => setOpenSheet('ticket')}
        />
        <Chip
          isMenu
          label={getDatesLabel()}
          isSelected={dates !== 'any'}
          onPress={() => setOpenSheet('dates')}
        />
      </ChipRow>

      <Sheet
        isOpen={openSheet === 'type'}
        title={t('filters.type')}
        onClose={closeSheet}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <OptionList
          isMultiple
          options={typeOptions}
          selectedValues={types}
          onSelect={type => store.setState({ types: toggleValue(types, type) })}
        />
      </Sheet>
      <OptionSheet
        isOpen={openSheet === 'ticket'}
        title={t('filters.ticket')}
        options={ticketOptions}
        value={ticket}
        onChange={value => store.setState({ ticket: value })}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={openSheet === 'dates'}
        title={t('filters.dates')}
        onClose={closeSheet}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <Row wrap gap="xs">
          {DATE_PRESETS.map(preset => (
            <Chip
              key={preset}
              label={t(`filters.dateOptions.${preset}`)}
              isSelected={dates === preset}
              onPress={() => store.setState({ dates: preset })}
            />
          ))}
        </Row>
        <DayRangePicker
          range={typeof dates === 'string' ? null : dates}
          onChange={range => store.setState({ dates: range })}
        />
      </Sheet>
    </>
  );
}
