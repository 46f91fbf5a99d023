import { Box, ToggleButton, ToggleButtonGroup } from '@mui/material';
import type { ReactNode } from 'react';
import { useListContext } from 'react-admin';
import { SearchField } from '../components/SearchField.tsx';

interface FilterToggleProps {
  name: string;
  /** Each filter value with its label. An undefined value does not filter. */
  options: readonly (readonly [value: string | boolean | undefined, label: string])[];
}

export function FilterToggle({ name, options }: FilterToggleProps) {
  const { filterValues, setFilters } = useListContext();
  return (
    <ToggleButtonGroup size="small" color="primary" sx={{ flexWrap: 'wrap' }}>
      {options.map(([value, label]) => (
        <ToggleButton
          key={label}
          value={label}
          selected={filterValues[name] === value}
          onClick={() => setFilters({ ...filterValues, [name]: value })}
        >
          {label}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}

/** A search field, followed by the `FilterToggle`s in `children`. */
export function ListFilters({ children }: { children: ReactNode }) {
  const { filterValues, setFilters } = useListContext();
  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1.5, p: 2 }}>
      <SearchField
        defaultValue={filterValues.q}
        onChange={q => setFilters({ ...filterValues, q }, undefined, true)}
      />
      {children}
    </Box>
  );
}
