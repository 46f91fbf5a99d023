import { Checkbox, FormControlLabel } from '@mui/material';
import { useController } from 'react-hook-form';

export function CheckboxInput({ source, label }: { source: string; label: string }) {
  const { field } = useController({ name: source });
  return (
    <FormControlLabel
      label={label}
      control={<Checkbox checked={field.value} onChange={field.onChange} />}
      sx={{ whiteSpace: 'nowrap' }}
    />
  );
}
