import { Autocomplete, TextField } from '@mui/material';
import { useState } from 'react';
import {
  getSpeciesName,
  getSpeciesReference,
  searchSpecies,
  type Species,
} from '../../../../domain/src/index.ts';
import { useCatalog } from '../catalog/CatalogProvider.tsx';
import { ItemLabel } from '../components/ItemLabel.tsx';

const MAX_OPTION_COUNT = 20;

interface SpeciesPickerProps {
  label: string;
  /** Without it, the picker empties after each choice. */
  value?: Species | null;
  errorMessage?: string;
  onChange(species: Species): void;
}

export function SpeciesPicker({ label, value, errorMessage, onChange }: SpeciesPickerProps) {
  const catalog = useCatalog();
  const [text, setText] = useState('');

  return (
    <Autocomplete
      options={catalog.species}
      value={value ?? null}
      onChange={(_event, species) => species && onChange(species)}
      inputValue={text}
      onInputChange={(_event, newText, reason) =>
        setText(value === undefined && reason !== 'input' ? '' : newText)
      }
      filterOptions={(_options, { inputValue }) =>
        searchSpecies(catalog, inputValue).slice(0, MAX_OPTION_COUNT)
      }
      getOptionLabel={species => getSpeciesName(species, 'en')}
      getOptionKey={species => `${species.id}/${species.form}`}
      renderOption={({ key, ...props }, species) => (
        <li key={key} {...props}>
          <ItemLabel
            species={getSpeciesReference(species)}
            title={getSpeciesName(species, 'en')}
            caption={`#${species.dex}${species.isReleased ? '' : ' · Unreleased'}`}
          />
        </li>
      )}
      renderInput={params => (
        <TextField
          {...params}
          label={label}
          placeholder="Name or number"
          error={Boolean(errorMessage)}
          helperText={errorMessage}
        />
      )}
      noOptionsText="No creature matches"
      clearIcon={null}
      autoHighlight
    />
  );
}
