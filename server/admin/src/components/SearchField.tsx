import { TextField } from '@mui/material';
import { Search } from 'lucide-react';

interface SearchFieldProps {
  defaultValue?: string;
  onChange(query: string): void;
}

export function SearchField({ defaultValue, onChange }: SearchFieldProps) {
  return (
    <TextField
      type="search"
      placeholder="Search"
      defaultValue={defaultValue ?? ''}
      onChange={event => onChange(event.target.value)}
      slotProps={{
        htmlInput: { 'aria-label': 'Search' },
        input: { startAdornment: <Search />, sx: { gap: 1 } },
      }}
      sx={{ flex: '1 1 160px' }}
    />
  );
}
