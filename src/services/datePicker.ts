import type { ComponentType } from 'react';

/** Dates are `YYYY-MM-DD`. */
export interface DateInputProps {
  label: string;
  value: string;
  minDate: string;
  maxDate: string;
  onChange(date: string): void;
  /** Called when a dialog closes without a date. */
  onDismiss(): void;
}

export interface DatePicker {
  /** A `dialog` opens when `DateInput` mounts. An `inline` calendar needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  DateInput: ComponentType<DateInputProps>;
}
