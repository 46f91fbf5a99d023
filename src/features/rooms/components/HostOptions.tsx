import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_ROOM_CAPACITY } from '../../../../domain/src';
import { OptionSheet, Section, SelectField, Text, ToggleRow } from '../../../components/ui';

export interface RoomOptions {
  capacity: number;
  admitsAutomatically: boolean;
}

interface HostOptionsProps {
  value: RoomOptions;
  maxCapacity: number;
  onChange(value: RoomOptions): void;
}

export function HostOptions({ value, maxCapacity, onChange }: HostOptionsProps) {
  const { t } = useTranslation('rooms');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLabel = (capacity: number) => t('entry.guestCount', { count: capacity - 1 });
  const capacities = Array.from(
    { length: maxCapacity - MIN_ROOM_CAPACITY + 1 },
    (_, index) => maxCapacity - index,
  );

  return (
    <Section title={t('entry.room')}>
      <SelectField
        label={t('entry.capacity')}
        value={getLabel(value.capacity)}
        placeholder=""
        onPress={() => setIsSheetOpen(true)}
      />
      <Text variant="caption" color="secondary">
        {t('entry.capacityHint')}
      </Text>
      <ToggleRow
        title={t('entry.autoAdmit')}
        subtitle={t('entry.autoAdmitHint')}
        value={value.admitsAutomatically}
        onChange={admitsAutomatically => onChange({ ...value, admitsAutomatically })}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('entry.capacity')}
        options={capacities.map(capacity => ({ value: capacity, label: getLabel(capacity) }))}
        value={value.capacity}
        onChange={capacity => onChange({ ...value, capacity })}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
