import { TextField } from '@mui/material';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { findErrorMessage } from './findErrorMessage.ts';

export function LinksInput({ source, label }: { source: string; label: string }) {
  const { field, fieldState } = useController({ name: source });
  // While the input has focus it keeps blank lines, which the list of links omits.
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleChange(text: string) {
    setTypedText(text);
    field.onChange(text.split(/\s+/).filter(Boolean));
  }

  return (
    <TextField
      label={label}
      value={typedText ?? field.value.join('\n')}
      onChange={event => handleChange(event.target.value)}
      onBlur={() => setTypedText(null)}
      error={fieldState.invalid}
      helperText={findErrorMessage(fieldState.error) ?? 'One address per line'}
      slotProps={{ htmlInput: { inputMode: 'url' } }}
      multiline
    />
  );
}
