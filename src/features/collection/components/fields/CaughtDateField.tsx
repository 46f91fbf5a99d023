import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CREATURE_LIMITS } from '../../../../../domain/src';
import {
  Button,
  Column,
  FieldMessage,
  IconButton,
  Row,
  SelectField,
  Sheet,
} from '../../../../components/ui';
import { useFormat } from '../../../../i18n';
import { useServices } from '../../../../services';
import { useToday } from '../../hooks/useToday';

interface CaughtDateFieldProps {
  /** `YYYY-MM-DD`, or null when unknown. */
  value: string | null;
  error?: string;
  onChange(value: string | null): void;
}

export function CaughtDateField({ value, error, onChange }: CaughtDateFieldProps) {
  const { t } = useTranslation(['collection', 'common']);
  const { formatIsoDate } = useFormat();
  const { DateInput, presentation } = useServices().datePicker;
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const [draftDate, setDraftDate] = useState(today);
  const label = t('form.caughtDate');
  const closePicker = () => setIsOpen(false);
  const inputProps = {
    label,
    value: draftDate,
    minDate: CREATURE_LIMITS.minCaughtDate,
    maxDate: today,
    onDismiss: closePicker,
  };

  function openPicker() {
    setDraftDate(value ?? today);
    setIsOpen(true);
  }

  function confirmDate(date: string) {
    closePicker();
    onChange(date);
  }

  return (
    <Column gap="xs">
      <Row align="flex-end" gap="xs">
        <Column fill>
          <SelectField
            label={label}
            value={value && formatIsoDate(value)}
            placeholder={t('unknown')}
            icon={CalendarDays}
            onPress={openPicker}
          />
        </Column>
        {value !== null && (
          <IconButton
            icon={CircleX}
            size={20}
            color="secondary"
            label={t('form.clearDate')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      <FieldMessage error={error} />
      {presentation === 'dialog' ? (
        isOpen && <DateInput {...inputProps} onChange={confirmDate} />
      ) : (
        <Sheet
          title={label}
          isOpen={isOpen}
          onClose={closePicker}
          footer={<Button label={t('common:done')} onPress={() => confirmDate(draftDate)} />}
        >
          <DateInput {...inputProps} onChange={setDraftDate} />
        </Sheet>
      )}
    </Column>
  );
}
