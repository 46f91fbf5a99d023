import { Autocomplete, TextField } from '@mui/material';
import { useController } from 'react-hook-form';
import type { SpeciesReference } from '../../../../domain/src/index.ts';
import { formatMove, useCatalog } from '../catalog/CatalogProvider.tsx';
import { findErrorMessage } from './findErrorMessage.ts';

interface MoveInputProps {
  source: string;
  label: string;
  /** Its own moves are listed first. */
  species: SpeciesReference;
  isMultiple?: boolean;
}

export function MoveInput({ source, label, species, isMultiple }: MoveInputProps) {
  const catalog = useCatalog();
  const { field, fieldState } = useController({ name: source });
  const { fastMoves = [], chargedMoves = [], eliteMoves = [] } = catalog.findSpecies(species) ?? {};
  const ownMoveIds = [...fastMoves, ...chargedMoves, ...eliteMoves];

  function describeMove(moveId: string): string {
    const move = catalog.findMove(moveId)!;
    return `${move.name.en} · ${catalog.typeNames[move.type].en}, ${move.kind}`;
  }

  return (
    <Autocomplete<string, boolean>
      multiple={isMultiple}
      options={[...new Set([...ownMoveIds, ...catalog.moves.map(move => move.id)])]}
      value={field.value}
      onChange={(_event, value) => field.onChange(value)}
      groupBy={moveId => (ownMoveIds.includes(moveId) ? 'Its moves' : 'Other moves')}
      getOptionLabel={moveId => formatMove(catalog, moveId)}
      getOptionKey={moveId => moveId}
      renderOption={({ key, ...props }, moveId) => (
        <li key={key} {...props}>
          {describeMove(moveId)}
        </li>
      )}
      renderInput={params => (
        <TextField
          {...params}
          label={label}
          error={fieldState.invalid}
          helperText={findErrorMessage(fieldState.error)}
        />
      )}
      size="small"
      autoHighlight
    />
  );
}
