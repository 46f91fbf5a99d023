import { TextField } from '@mui/material';
import { type SyntheticEvent, useState } from 'react';
import { useController } from 'react-hook-form';
import { convertToInstant, convertToWallClock } from '../../../../domain/src/index.ts';

/** The value of a half-typed time. The server refuses it, whereas null means "not announced". */
const INCOMPLETE_TIME = 'incomplete';

export function isCompleteTime(timeUtc: string | null): timeUtc is string {
  return Boolean(timeUtc) && timeUtc !== INCOMPLETE_TIME;
}

function formatInputValue(timeUtc: string | null, timeZone: string): string {
  return isCompleteTime(timeUtc)
    ? new Date(convertToWallClock(Date.parse(timeUtc), timeZone)).toISOString().slice(0, 16)
    : '';
}

function parseInputValue({ value, validity }: HTMLInputElement, timeZone: string): string | null {
  if (!validity.valid) {
    return INCOMPLETE_TIME;
  }
  return value ? new Date(convertToInstant(Date.parse(`${value}Z`), timeZone)).toISOString() : null;
}

interface TimeInputProps {
  source: string;
  label: string;
  /** The zone that the time is typed in. A local time is typed in UTC, which keeps its fields. */
  timeZone: string;
  hint?: string;
}

export function TimeInput({ source, label, timeZone, hint }: TimeInputProps) {
  const { field, fieldState } = useController({ name: source });
  // While the input has focus it keeps the typed text, which need not be a valid time yet.
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleInput(event: SyntheticEvent) {
    const input = event.target as HTMLInputElement;
    const time = parseInputValue(input, timeZone);
    setTypedText(event.type === 'blur' && time !== INCOMPLETE_TIME ? null : input.value);
    // The browser reports no change for a partly filled input, so blur has to check for one.
    if (event.type === 'change' || time === INCOMPLETE_TIME || time === null) {
      field.onChange(time);
    }
  }

  return (
    <TextField
      type="datetime-local"
      label={label}
      value={typedText ?? formatInputValue(field.value, timeZone)}
      onChange={handleInput}
      onBlur={handleInput}
      error={fieldState.invalid}
      helperText={fieldState.error?.message ?? hint}
      slotProps={{
        inputLabel: { shrink: true },
        htmlInput: { min: '2016-01-01T00:00', max: '2099-12-31T23:59' },
      }}
    />
  );
}
