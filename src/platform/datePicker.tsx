import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { formatIsoDate } from '../../domain/src';
import { useLanguage } from '../i18n';
import type { DateInputProps, DatePicker } from '../services/datePicker';
import { useTheme } from '../theme';

/** Without a zone suffix the text parses as local time. Noon exists on every day, unlike midnight. */
function parseLocalDate(isoDate: string): Date {
  return new Date(`${isoDate}T12:00:00`);
}

function formatLocalDate(date: Date): string {
  return formatIsoDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

function DateInput({ value, minDate, maxDate, onChange, onDismiss }: DateInputProps) {
  const { statusBarStyle, tones } = useTheme();
  const language = useLanguage();
  const props = {
    mode: 'date',
    value: parseLocalDate(value),
    minimumDate: parseLocalDate(minDate),
    maximumDate: parseLocalDate(maxDate),
    onValueChange: (_event: unknown, date: Date) => onChange(formatLocalDate(date)),
    onDismiss,
  } as const;
  // The Android dialog resets its selection whenever a callback prop changes.
  const [initialProps] = useState(props);
  return Platform.OS === 'ios' ? (
    <DateTimePicker
      {...props}
      display="inline"
      locale={language}
      accentColor={tones.accent.strong}
      themeVariant={statusBarStyle === 'light-content' ? 'dark' : 'light'}
    />
  ) : (
    <DateTimePicker {...initialProps} />
  );
}

export const datePicker: DatePicker = {
  presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  DateInput,
};
