import { MenuItem, TextField } from '@mui/material';
import { useController } from 'react-hook-form';

interface ChoiceInputProps {
  source: string;
  label: string;
  /** Each stored value with its label. */
  choices: readonly (readonly [value: string | number | null, label: string])[];
}

export function ChoiceInput({ source, label, choices }: ChoiceInputProps) {
  const { field, fieldState } = useController({ name: source });
  // The menu works on indexes, because its own values cannot be null.
  return (
    <TextField
      select
      label={label}
      value={choices.findIndex(([value]) => value === field.value)}
      onChange={event => field.onChange(choices[Number(event.target.value)]![0])}
      error={fieldState.invalid}
      helperText={fieldState.error?.message}
    >
      {choices.map(([value, text], index) => (
        <MenuItem key={value} value={index}>
          {text}
        </MenuItem>
      ))}
    </TextField>
  );
}
